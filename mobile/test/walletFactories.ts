import type { Transaction, Wallet, WalletOverview } from '../src/features/wallet/queries';

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    id: 'wallet-1',
    currency: 'USD',
    isDefault: true,
    balance: '124600.00',
    held: '0.00',
    reserved: '0.00',
    depositCount: 0,
    ...overrides,
  };
}

export function buildWalletOverview(overrides: Partial<WalletOverview> = {}): WalletOverview {
  return {
    items: [buildWallet()],
    nextCursor: null,
    topUpMethods: ['card', 'bank_transfer'],
    allowedActions: ['top_up', 'withdraw', 'set_default'],
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    id: 'transaction-1',
    walletId: 'wallet-1',
    type: 'topup',
    direction: 'incoming',
    amount: '500.00',
    currency: 'USD',
    status: 'succeeded',
    at: '2027-01-10T12:00:00Z',
    bookingId: null,
    bookingReference: null,
    method: 'card',
    providerRef: 'pay_1',
    cardLastDigits: null,
    counterpartyName: null,
    accountName: null,
    accountLastDigits: null,
    rejectionReason: null,
    resolvedAt: null,
    checkoutUrl: null,
    returnUrl: null,
    bankTransferInstructions: null,
    ...overrides,
  };
}

export function buildPendingCardTopUp(): Transaction {
  return buildTransaction({
    status: 'pending',
    checkoutUrl: 'https://gateway.example/pay_1',
    returnUrl: 'https://api.keelway.example/payments/return',
  });
}
