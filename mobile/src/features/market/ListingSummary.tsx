import Anchor from 'lucide-react-native/icons/anchor';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import {
  CapacityBar,
  CardHeader,
  Divider,
  Icon,
  IconText,
  Price,
  RouteLine,
  Row,
  Stack,
  StatusPill,
  Text,
  VerifiedName,
} from '../../ui';
import { useOrganization } from '../session';
import type { Listing } from './types';

const CAPACITY_BAR_WIDTH = 56;

interface ListingProps {
  listing: Listing;
}

/** The content of a listing's card. */
export function ListingSummary({ listing }: ListingProps): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const isOwn = useOrganization().id === listing.orgId;
  const { kind, dwt, packaging, laycanStart, laycanEnd } = listing;
  // An open vessel has its deadweight in the footer, because its pill narrows the header.
  const dwtLabel =
    dwt && kind === 'voyage' ? t('listing.dwt', { dwt: format.number(dwt) }) : undefined;
  return (
    <>
      {isOwn && (
        <Text variant="label" tone="brand">
          {t('listing.own')}
        </Text>
      )}
      <CardHeader
        title={listing.title}
        subtitle={
          <VerifiedName
            name={listing.organizationName}
            verified={listing.isVerified}
            suffix={packaging ? t(`packagings.${packaging}`) : dwtLabel}
          />
        }
        trailing={<ListingRate listing={listing} />}
      />
      <ListingPorts listing={listing} />
      <Divider />
      <Row justify="space-between" wrap>
        <IconText
          icon={Calendar}
          text={
            laycanStart && laycanEnd
              ? format.dateRange(laycanStart, laycanEnd)
              : t('listing.datesOnRequest')
          }
        />
        <ListingCapacity listing={listing} />
      </Row>
    </>
  );
}

function ListingRate({ listing: { kind, ratePerT, currency } }: ListingProps): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  if (kind === 'vessel') return <StatusPill label={t('listing.openVessel')} tone="success" />;
  if (!ratePerT || !currency) return <StatusPill label={t('listing.openToOffers')} />;
  const caption = t(kind === 'cargo' ? 'listing.targetPerTonne' : 'listing.perTonne');
  return <Price value={format.money(ratePerT, currency)} caption={caption} />;
}

function ListingPorts({ listing }: ListingProps): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const { loadPortDetails: loadPort, dischargePortDetails: dischargePort, distanceNm } = listing;
  if (loadPort && dischargePort) {
    return (
      <RouteLine
        origin={loadPort.name}
        destination={dischargePort.name}
        middle={distanceNm ? format.distance(distanceNm) : undefined}
        originCaption={loadPort.code}
        destinationCaption={dischargePort.code}
      />
    );
  }
  return (
    <Row>
      <Icon icon={Anchor} tone="secondary" size={18} />
      <Stack gap="none" fill>
        <Text variant="bodyStrong">
          {loadPort ? t('listing.openAt', { port: loadPort.name }) : t('listing.positionOnRequest')}
        </Text>
        {loadPort && <Text variant="footnote">{format.country(loadPort.country)}</Text>}
      </Stack>
    </Row>
  );
}

function ListingCapacity({ listing }: ListingProps): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const { kind, vesselType, availableT, totalT } = listing;
  const tonnes = format.tonnes(availableT);
  const labels = {
    voyage: t('listing.free', { tonnes }),
    vessel:
      vesselType &&
      `${t(`types.${vesselType}`, { ns: 'fleet' })} · ${t('listing.dwt', { dwt: format.number(totalT) })}`,
    cargo:
      availableT < totalT
        ? t('listing.remaining', { remaining: tonnes, total: format.tonnes(totalT) })
        : tonnes,
  };
  return (
    <Row style={{ flexShrink: 1 }}>
      {kind === 'voyage' && (
        <CapacityBar
          label={t('listing.booked')}
          segments={[{ fraction: 1 - availableT / totalT }]}
          width={CAPACITY_BAR_WIDTH}
        />
      )}
      <Text variant="caption" tone="neutral" weight="semibold" tabular>
        {labels[kind]}
      </Text>
    </Row>
  );
}
