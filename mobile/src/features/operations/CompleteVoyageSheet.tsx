import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { ConfirmSheet, Notice, showToast } from '../../ui';
import { useUnsentEntries } from '../offline';
import { useIsOnline } from '../session';
import { useSof } from '../sof/queries';
import { isCurrent } from '../sof/rows';
import { useTally } from '../tally/queries';
import { DiscrepancyNotices } from '../tally/TallyWarnings';
import { useCompleteVoyage } from './queries';

interface CompleteVoyageSheetProps {
  voyage: Schema<'VoyageResponse'>;
  visible: boolean;
  onClose: () => void;
}

export function CompleteVoyageSheet({ visible, ...props }: CompleteVoyageSheetProps): ReactNode {
  return visible ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ voyage, onClose }: Omit<CompleteVoyageSheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation('operations');
  const isOnline = useIsOnline();
  const completeVoyage = useCompleteVoyage(voyage.id);
  const { data: sof } = useSof(voyage.id);
  const { data: tally } = useTally(voyage.id);
  // Freight and laytime are settled from the tally and the SOF that the server has.
  const hasUnsentEntries = useUnsentEntries().some(
    ({ voyageId, item }) => voyageId === voyage.id && item.kind !== 'position',
  );
  const hasDischargeEnded = sof?.discharge.entries.some(
    (entry) => entry.type === 'discharge_end' && isCurrent(entry),
  );
  const unpaidReferences = sof?.unpaidBookingReferences ?? [];

  function handleCompleted(): void {
    onClose();
    showToast({ message: t('complete.done') });
  }

  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      onConfirm={() => completeVoyage.mutate(undefined, { onSuccess: handleCompleted })}
      title={t('complete.title')}
      message={t('complete.message', { port: voyage.dischargePortDetails.name })}
      confirmLabel={t('complete.action')}
      loading={completeVoyage.isPending}
      disabled={!isOnline || hasUnsentEntries}
      error={completeVoyage.error}
    >
      {!isOnline && <Notice tone="warning" message={t('complete.needsConnection')} />}
      {isOnline && hasUnsentEntries && (
        <Notice tone="warning" message={t('complete.unsentEntries')} />
      )}
      {hasDischargeEnded === false && (
        <Notice tone="warning" message={t('complete.dischargeNotEnded')} />
      )}
      {tally && <DiscrepancyNotices tally={tally} />}
      {unpaidReferences.length > 0 && (
        <Notice
          tone="warning"
          message={t('complete.unpaid', { references: unpaidReferences.join(', ') })}
        />
      )}
    </ConfirmSheet>
  );
}
