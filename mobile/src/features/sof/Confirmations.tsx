import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../ui';
import type { FormSubmission } from '../../ui/form';
import type { Statement } from './useStatements';
import { UnpaidBookingsWarning } from './Warnings';

interface ConfirmationProps {
  statement: Statement;
  submission: FormSubmission;
  onClose: () => void;
}

export function SailingConfirmation({
  statement,
  submission,
  onClose,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation('sof');
  return (
    <ConfirmSheet
      visible
      title={t('sailing.title', { port: statement.port.name })}
      message={t('sailing.message')}
      confirmLabel={t('sailing.confirm')}
      loading={submission.isSubmitting}
      error={submission.error}
      onConfirm={submission.submit}
      onClose={onClose}
    >
      <UnpaidBookingsWarning statement={statement} />
    </ConfirmSheet>
  );
}

export function WithdrawalConfirmation({
  statement,
  submission,
  onClose,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation('sof');
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('withdraw.title')}
      message={t(statement.signOff ? 'withdraw.signedMessage' : 'withdraw.message')}
      confirmLabel={t('withdraw.confirm')}
      loading={submission.isSubmitting}
      error={submission.error}
      onConfirm={submission.submit}
      onClose={onClose}
    />
  );
}
