import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import {
  Button,
  CapacityBar,
  Card,
  CardHeader,
  QueryView,
  RouteLine,
  Section,
  Skeleton,
  StatusPill,
  Text,
} from '../../ui';
import { useListings, type Listing } from '../market';
import { getPagedItems } from '../session';
import { layOutAvailability } from './availability';
import type { Vessel } from './queries';

function VoyageListingCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const navigation = useNavigation();
  const { voyageId, loadPortDetails, dischargePortDetails, laycanStart, laycanEnd } = listing;
  const { ratePerT, currency } = listing;
  if (!voyageId || !loadPortDetails || !dischargePortDetails) return null;
  return (
    <Card onPress={() => navigation.navigate('Voyage', { voyageId, isListing: true })}>
      <RouteLine
        origin={loadPortDetails.name}
        destination={dischargePortDetails.name}
        middle={ratePerT && currency ? format.rate(ratePerT, currency) : undefined}
        originCaption={
          laycanStart && laycanEnd ? format.dateRange(laycanStart, laycanEnd) : undefined
        }
        destinationCaption={t('detail.free', { tonnes: format.tonnes(listing.availableT) })}
      />
    </Card>
  );
}

/** The vessel's open dates on a timeline, followed by its voyages on the Market. */
export function AvailabilitySection({ vessel }: { vessel: Vessel }): ReactNode {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const listings = useListings({ tab: 'vessels', filters: { vesselId: vessel.id } });
  const voyageListings = getPagedItems(listings).filter(({ kind }) => kind === 'voyage');
  const { startDate, endDate, windows } = layOutAvailability(vessel.availability);

  return (
    <Section title={t('fields.availability')}>
      {windows.map(({ window, offset, fraction, daysUntilOpen }) => (
        <Card key={window.id} gap="md">
          <CardHeader
            title={t('detail.open', { port: window.openPortDetails.name })}
            trailing={
              daysUntilOpen > 0 ? (
                <StatusPill label={t('detail.opensIn', { count: daysUntilOpen })} />
              ) : (
                <StatusPill label={t('detail.openNow')} tone="success" />
              )
            }
          />
          <CapacityBar
            label={t('fields.availability')}
            offset={offset}
            segments={[{ fraction, tone: 'success' }]}
            startCaption={format.month(startDate)}
            middleCaption={format.dateRange(window.fromDate, window.toDate)}
            endCaption={format.month(endDate)}
          />
        </Card>
      ))}
      <QueryView query={listings} skeleton={<Skeleton height={72} />}>
        {() =>
          windows.length + voyageListings.length === 0 ? (
            <Text tone="secondary">{t('detail.noWindows')}</Text>
          ) : (
            voyageListings.map((listing) => (
              <VoyageListingCard key={listing.id} listing={listing} />
            ))
          )
        }
      </QueryView>
      {listings.hasNextPage && (
        <Button
          variant="muted"
          label={t('detail.moreVoyages')}
          loading={listings.isFetchingNextPage}
          onPress={() => void listings.fetchNextPage()}
        />
      )}
    </Section>
  );
}
