import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ApiError } from '../../../core/api/errors';
import { useFormat } from '../../../i18n/useFormat';
import { usePlatform } from '../../../platform/PlatformContext';
import { ConfirmSheet, showToast } from '../../../ui';
import { TextField, useFieldSchemas, useZodForm } from '../../../ui/form';
import { isReasonAccepted, useBookingAction, type Booking, type BookingAction } from '../queries';
import { useDepositFunds } from './useDepositFunds';

const DESTRUCTIVE_ACTIONS: readonly BookingAction[] = [
  'reject',
  'cancel',
  'propose_cancellation',
  'agree_cancellation',
];

interface BookingActionSheetProps {
  booking: Booking;
  action: BookingAction;
  visible: boolean;
  onClose: () => void;
}

function getAffectedAmount(
  booking: Booking,
  action: BookingAction,
): { kind: 'freight' | 'deposit' | 'refund'; value: string } | null {
  if (action === 'confirm') return { kind: 'freight', value: booking.freightAmount };
  if (action === 'pay_deposit') return { kind: 'deposit', value: booking.depositAmount };
  const isRefunded = DESTRUCTIVE_ACTIONS.includes(action) && booking.depositPaidAt !== null;
  return isRefunded && new Big(booking.depositAmount).gt(0)
    ? { kind: 'refund', value: booking.depositAmount }
    : null;
}

/** States the consequence and the amount of `action`, and sends it. */
export function BookingActionSheet({
  booking,
  action,
  visible,
  onClose,
}: BookingActionSheetProps): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const fields = useFieldSchemas();
  const form = useZodForm(z.object({ reason: fields.optional(fields.text()) }), { reason: '' });
  const mutation = useBookingAction(booking.id);
  const funds = useDepositFunds(booking);
  const { currency } = booking;

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  function sendAction({ reason }: { reason: string | null }): void {
    mutation.mutate(
      { action, reason },
      {
        onSuccess() {
          haptics.playSuccess();
          showToast({ message: t(`actions.${action}.done`) });
          closeSheet();
        },
        onError(error) {
          // The shared verification sheet opens instead.
          if (error instanceof ApiError && error.code === 'verification_required') closeSheet();
        },
      },
    );
  }

  if (action === 'pay_deposit' && funds?.shortfall && !mutation.isPending) {
    const { balance, shortfall } = funds;
    return (
      <ConfirmSheet
        visible={visible}
        onClose={closeSheet}
        title={t('topUp.title')}
        message={t('topUp.message', {
          balance: format.money(balance, currency),
          deposit: format.money(booking.depositAmount, currency),
        })}
        amount={{ label: t('topUp.shortfall'), value: format.money(shortfall, currency) }}
        confirmLabel={t('topUp.submit', { amount: format.money(shortfall, currency) })}
        cancelLabel={t('notNow')}
        onConfirm={() => {
          closeSheet();
          navigation.navigate('TopUp', { currency, amount: shortfall, bookingId: booking.id });
        }}
      />
    );
  }

  const amount = getAffectedAmount(booking, action);
  const parameters = {
    shipper: booking.shipper.name,
    carrier: booking.carrier.name,
    quantity: format.tonnes(booking.quantityT),
    rate: format.rate(booking.rate, currency),
    amount: format.money(booking.depositAmount, currency),
    context: new Big(booking.depositAmount).eq(0) ? 'noDeposit' : undefined,
  };
  return (
    <ConfirmSheet
      visible={visible}
      onClose={closeSheet}
      onConfirm={() => void form.handleSubmit(sendAction)()}
      title={t(`actions.${action}.title`)}
      message={t(`actions.${action}.message`, parameters)}
      amount={
        amount
          ? { label: t(`amounts.${amount.kind}`), value: format.money(amount.value, currency) }
          : undefined
      }
      confirmLabel={t(`actions.${action}.submit`, parameters)}
      cancelLabel={t('notNow')}
      destructive={DESTRUCTIVE_ACTIONS.includes(action)}
      loading={mutation.isPending}
      error={mutation.error}
    >
      {isReasonAccepted(action) && (
        <TextField control={form.control} name="reason" label={t('reason')} multiline />
      )}
    </ConfirmSheet>
  );
}
