import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { Button, ButtonRow } from '../../../ui';
import { useIsOnline } from '../../session';
import { ConnectionRequiredNotice } from '../ConnectionRequiredNotice';
import type { Booking, BookingAction } from '../queries';
import { BookingActionSheet } from './BookingActionSheet';

const PRIMARY_ACTIONS: readonly BookingAction[] = ['confirm', 'pay_deposit', 'agree_cancellation'];

export function BookingActionBar({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<{ action: BookingAction; isOpen: boolean } | null>(null);
  const primaryAction = booking.allowedActions.find((action) => PRIMARY_ACTIONS.includes(action));
  const secondaryAction = booking.allowedActions.find((action) => action !== primaryAction);
  const amount = format.money(booking.depositAmount, booking.currency);

  return (
    <>
      {!isOnline && <ConnectionRequiredNotice />}
      <ButtonRow>
        {secondaryAction && (
          <Button
            variant="muted"
            fillWhenWrapped
            label={t(`actions.${secondaryAction}.${primaryAction ? 'button' : 'submit'}`, {
              amount,
            })}
            disabled={!isOnline}
            onPress={() => setSheet({ action: secondaryAction, isOpen: true })}
          />
        )}
        {primaryAction && (
          <Button
            fill
            label={t(`actions.${primaryAction}.button`, { amount })}
            disabled={!isOnline}
            onPress={() => setSheet({ action: primaryAction, isOpen: true })}
          />
        )}
      </ButtonRow>
      {sheet && (
        <BookingActionSheet
          key={sheet.action}
          booking={booking}
          action={sheet.action}
          visible={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
