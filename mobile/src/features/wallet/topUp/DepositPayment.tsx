import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../core/api/errors';
import { getErrorMessage, Notice } from '../../../ui';
import { usePayDeposit } from '../queries';

/** Pays the booking's deposit when it mounts, and shows the result. */
export function DepositPayment({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation('wallet');
  const { mutate, error, isSuccess } = usePayDeposit(bookingId);
  const payDeposit = useEffectEvent(() => mutate());
  useEffect(() => payDeposit(), []);

  if (isSuccess)
    return <Notice tone="success" lead={t('deposit.paidLead')} message={t('deposit.paid')} />;
  if (!error) return <Notice message={t('deposit.paying')} />;
  const message = getErrorMessage(error, t);
  // Only a refusal proves that the deposit was not taken. A retry reuses the idempotency key.
  return error instanceof ApiError && error.status < 500 ? (
    <Notice tone="warning" lead={t('deposit.unpaidLead')} message={message} />
  ) : (
    <Notice
      tone="error"
      lead={t('deposit.unconfirmedLead')}
      message={message}
      action={{ label: t('actions.retry', { ns: 'common' }), onPress: () => mutate() }}
    />
  );
}
