import { CURRENCIES, type Currency } from '../../core/money';
import type { Wallet, WalletOverview } from './queries';

export type WalletAmounts = Omit<Wallet, 'id'>;

export function parseCurrency(value: string | undefined): Currency | undefined {
  return CURRENCIES.find((currency) => currency === value);
}

export function getDefaultCurrency({ items }: WalletOverview): Currency {
  const wallet = items.find((item) => item.isDefault);
  if (!wallet) throw new Error('items must include the default wallet');
  return wallet.currency;
}

function hasFunds({ balance, held, reserved }: Wallet): boolean {
  return [balance, held, reserved].some((amount) => Number(amount) > 0);
}

/** Returns the default currency, unless only another wallet has funds. */
export function getInitialCurrency(overview: WalletOverview): Currency {
  const fundedWallets = overview.items.filter(hasFunds);
  const wallet = fundedWallets.find(({ isDefault }) => isDefault) ?? fundedWallets[0];
  return wallet?.currency ?? getDefaultCurrency(overview);
}

export function findWallet({ items }: WalletOverview, currency: Currency): Wallet | undefined {
  return items.find((wallet) => wallet.currency === currency);
}

/** Returns zero amounts for a currency whose wallet is not open yet. */
export function getWallet(overview: WalletOverview, currency: Currency): WalletAmounts {
  return (
    findWallet(overview, currency) ?? {
      currency,
      isDefault: false,
      balance: '0.00',
      held: '0.00',
      reserved: '0.00',
      depositCount: 0,
    }
  );
}
