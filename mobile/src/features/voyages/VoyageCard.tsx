import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { VerifiedName } from '../../ui';
import { ItineraryListCard } from '../itinerary';
import type { VoyageListItem } from './queries';
import { VoyageStatusPill } from './VoyageStatusPill';

/** A voyage in a list. Opens the voyage. */
export function VoyageCard({ voyage }: { voyage: VoyageListItem }): ReactNode {
  const { t } = useTranslation('voyages');
  const format = useFormat();
  const navigation = useNavigation();
  const { status, isOwn, etaAt, organization } = voyage;
  const isBeforeSailing = status === 'draft' || status === 'published' || status === 'closed';

  function getSummary(): string {
    if (status === 'in_progress' && etaAt) {
      return t('card.eta', { date: format.day(etaAt, voyage.dischargePortDetails.timeZone) });
    }
    if (!isOwn) return t('card.yourCargo');
    return isBeforeSailing
      ? t('free', { tonnes: format.tonnes(voyage.freeT) })
      : t('booked', { tonnes: format.tonnes(voyage.bookedT) });
  }

  return (
    <ItineraryListCard
      title={voyage.vessel.name}
      subtitle={
        isOwn ? (
          `${format.tonnes(voyage.capacityT)} · ${format.rate(voyage.ratePerT, voyage.currency)}`
        ) : (
          <VerifiedName name={organization.name} verified={organization.isVerified} />
        )
      }
      trailing={<VoyageStatusPill status={status} />}
      itinerary={voyage}
      summary={getSummary()}
      bookedFraction={isOwn && isBeforeSailing ? voyage.bookedT / voyage.capacityT : undefined}
      onPress={() => navigation.navigate('Voyage', { voyageId: voyage.id })}
    />
  );
}
