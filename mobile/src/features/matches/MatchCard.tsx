import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, Notice, Stack, Touchable } from '../../ui';
import { ListingSummary, useOpenListing, type Listing } from '../market';
import type { Match, MatchSubject } from './queries';
import { useDescribeReason } from './useDescribeReason';

function getListingIds({ voyageId, vesselId, cargoOrderId }: Listing) {
  if (voyageId) return { voyageId };
  return vesselId ? { vesselId } : { cargoOrderId: cargoOrderId ?? undefined };
}

export function MatchCard({ match, subject }: { match: Match; subject: MatchSubject }): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const openListing = useOpenListing();
  const describeReason = useDescribeReason();
  const { listing, reason, allowedActions } = match;
  const params = { ...subject, ...getListingIds(listing) };
  return (
    <Card gap="md">
      <Touchable onPress={() => openListing(listing)}>
        <Stack gap="sm">
          <ListingSummary listing={listing} />
        </Stack>
      </Touchable>
      <Notice tone="success" icon={CircleCheck} message={describeReason(reason)} />
      {allowedActions.length > 0 && (
        <ButtonRow>
          {allowedActions.map((action) => (
            <Button
              key={action}
              fill
              compact
              variant={action === 'enquire' ? 'outline' : 'primary'}
              label={t(`matches.actions.${action}`)}
              onPress={() =>
                navigation.navigate(action === 'book' ? 'BookingRequest' : 'EnquiryForm', params)
              }
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}
