import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Notice, Screen, ScreenHeader } from '../../../ui';
import { useIsOnline, usePermission } from '../../session';
import { OfflineNotice } from '../OfflineNotice';
import type { Transaction } from '../queries';
import { TransactionDetails } from '../transaction/TransactionDetails';
import { Checkout } from './Checkout';
import { DepositPayment } from './DepositPayment';

interface TopUpProgressProps {
  title: string;
  topUp: Transaction;
  /** The booking whose deposit to pay once the top-up succeeds. */
  bookingId?: string;
  startsInCheckout?: boolean;
  onRefresh: () => Promise<unknown>;
  onTryAgain: () => void;
}

/** An existing top-up: its checkout, or its pending, succeeded or failed state. */
export function TopUpProgress({
  title,
  topUp,
  bookingId,
  startsInCheckout = false,
  onRefresh,
  onTryAgain,
}: TopUpProgressProps): ReactNode {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canPay = usePermission('pay');
  const [isCheckoutOpen, setIsCheckoutOpen] = useState(startsInCheckout);
  const { status, checkoutUrl, returnUrl } = topUp;

  async function closeCheckout(): Promise<void> {
    // Waiting for the result avoids a flash of the pending state. Offline, a refetch never settles.
    if (isOnline) await onRefresh();
    setIsCheckoutOpen(false);
  }

  if (isCheckoutOpen && checkoutUrl && returnUrl) {
    return (
      <Checkout url={checkoutUrl} returnUrl={returnUrl} onClose={() => void closeCheckout()} />
    );
  }

  const canTryAgain = status === 'failed' && canPay;
  const footer = (
    <>
      {checkoutUrl && <OfflineNotice />}
      {checkoutUrl && (
        <Button
          variant="outline"
          label={t('topUp.resumeCheckout')}
          disabled={!isOnline}
          onPress={() => setIsCheckoutOpen(true)}
        />
      )}
      <ButtonRow>
        <Button
          fill={!canTryAgain}
          fillWhenWrapped
          variant={canTryAgain ? 'muted' : 'primary'}
          label={bookingId ? t('deposit.backToBooking') : t('actions.done', { ns: 'common' })}
          onPress={() =>
            bookingId
              ? navigation.dispatch(StackActions.popTo('Booking', { bookingId }))
              : navigation.goBack()
          }
        />
        {canTryAgain && <Button fill label={t('topUp.tryAgain')} onPress={onTryAgain} />}
      </ButtonRow>
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} onRefresh={onRefresh} footer={footer}>
      <TransactionDetails
        transaction={topUp}
        notice={
          bookingId &&
          (status === 'succeeded' ? (
            <DepositPayment bookingId={bookingId} />
          ) : (
            <Notice lead={t('deposit.pendingLead')} message={t(`deposit.${status}`)} />
          ))
        }
      />
    </Screen>
  );
}
