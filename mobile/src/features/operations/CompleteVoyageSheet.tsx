import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { ConfirmSheet, Notice, showToast } from '../../ui';
import { useIsOnline } from '../session';
import { useCompleteVoyage } from './queries';

interface CompleteVoyageSheetProps {
  voyage: Schema<'VoyageResponse'>;
  visible: boolean;
  onClose: () => void;
}

export function CompleteVoyageSheet({
  voyage,
  visible,
  onClose,
}: CompleteVoyageSheetProps): ReactNode {
  const { t } = useTranslation('operations');
  const isOnline = useIsOnline();
  const completeVoyage = useCompleteVoyage(voyage.id);

  function handleCompleted(): void {
    onClose();
    showToast({ message: t('complete.done') });
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      onConfirm={() => completeVoyage.mutate(undefined, { onSuccess: handleCompleted })}
      title={t('complete.title')}
      message={t('complete.message', { port: voyage.dischargePortDetails.name })}
      confirmLabel={t('complete.action')}
      loading={completeVoyage.isPending}
      disabled={!isOnline}
      error={completeVoyage.error}
    >
      {!isOnline && <Notice tone="warning" message={t('complete.needsConnection')} />}
    </ConfirmSheet>
  );
}
