import Big from 'big.js';

import { roundMoney, type Currency } from '../../core/money';
import { useApiQuery } from '../session';
import { getWallet } from './wallets';

export interface Funds {
  balance: string;
  /** Null if `balance` covers the amount. */
  shortfall: string | null;
}

/** Compares the wallet with `amount`. Returns undefined unless `canPay` and the wallets have loaded. */
export function useFunds(amount: string, currency: Currency, canPay: boolean): Funds | undefined {
  const { data } = useApiQuery('/api/v1/wallets', { enabled: canPay, staleTime: 0 });
  if (!canPay || !data) return undefined;
  const { balance } = getWallet(data, currency);
  const difference = new Big(amount).minus(balance);
  return { balance, shortfall: difference.gt(0) ? roundMoney(difference) : null };
}
