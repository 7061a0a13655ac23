import Big, { type BigSource } from 'big.js';

export const CURRENCIES = ['USD', 'EUR', 'GBP', 'SGD', 'CNY', 'IDR'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const MONEY_DECIMALS = 2;
export const TONNE_DECIMALS = 3;
export const DEFAULT_DEPOSIT_PCT = 10;
export const MAX_DEPOSIT_PCT = 50;

/** Rounds half up to the API's money format, such as `"2000.00"`. */
export function roundMoney(amount: BigSource): string {
  return new Big(amount).toFixed(MONEY_DECIMALS, Big.roundHalfUp);
}

export function computeFreight(quantityT: number, rate: string): string {
  return roundMoney(new Big(rate).times(quantityT));
}

/** Rounds once, so the result can differ from `depositPct` percent of the rounded freight. */
export function computeDeposit(quantityT: number, rate: string, depositPct: BigSource): string {
  return roundMoney(new Big(rate).times(quantityT).times(depositPct).div(100));
}
