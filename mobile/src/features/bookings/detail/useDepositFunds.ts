import { useFunds, type Funds } from '../../wallet';
import type { Booking } from '../queries';

export function useDepositFunds(booking: Booking): Funds | undefined {
  const canPay = booking.allowedActions.includes('pay_deposit');
  return useFunds(booking.depositAmount, booking.currency, canPay);
}
