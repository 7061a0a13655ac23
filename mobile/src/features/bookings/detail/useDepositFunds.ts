import Big from 'big.js';

import { roundMoney } from '../../../core/money';
import { useApiQuery } from '../../session';
import { getWallet } from '../../wallet';
import type { Booking } from '../queries';

export interface DepositFunds {
  balance: string;
  /** Null if `balance` covers the deposit. */
  shortfall: string | null;
}

/** Returns undefined unless the user can pay the deposit and the wallets have loaded. */
export function useDepositFunds(booking: Booking): DepositFunds | undefined {
  const canPay = booking.allowedActions.includes('pay_deposit');
  const { data } = useApiQuery('/api/v1/wallets', { enabled: canPay, staleTime: 0 });
  if (!canPay || !data) return undefined;
  const { balance } = getWallet(data, booking.currency);
  const difference = new Big(booking.depositAmount).minus(balance);
  return { balance, shortfall: difference.gt(0) ? roundMoney(difference) : null };
}
