import { useEffect } from 'react';

import type { Schema } from '../../core/api/types';
import type { Currency } from '../../core/money';
import { usePlatform } from '../../platform/PlatformContext';
import { useDownloadFile } from '../files';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  useSessionActions,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from '../session';
import type { StatementPeriod } from './statementPeriods';

export type Wallet = Schema<'WalletResponse'>;
export type WalletOverview = Schema<'WalletPage'>;
export type Transaction = Schema<'TransactionResponse'>;
export type TransactionSummary = Schema<'TransactionSummaryResponse'>;
export type TransactionCategory = Schema<'TransactionCategory'>;
export type PaymentMethod = Schema<'PaymentMethod'>;

const TRANSACTION_URL = '/api/v1/transactions/{transaction_id}';
const WALLET_URLS = ['/api/v1/wallets', '/api/v1/transactions'];
const POLL_INTERVALS_MS: Record<PaymentMethod, number> = { card: 3_000, bank_transfer: 30_000 };

/** The default wallet is the first item. */
export function useWallets(): ApiQuery<'/api/v1/wallets'> {
  return useApiQuery('/api/v1/wallets');
}

export function useHeldDeposits(currency: Currency): PagedQuery<'/api/v1/deposits'> {
  return usePagedQuery('/api/v1/deposits', { query: { currency } });
}

export function useTransactions(
  currency: Currency,
  category?: TransactionCategory,
): PagedQuery<'/api/v1/transactions'> {
  return usePagedQuery('/api/v1/transactions', { query: { currency, category } });
}

/** Polls while the transaction is pending. */
export function useTransaction(transactionId: string): ApiQuery<typeof TRANSACTION_URL> {
  const cache = useApiCache();
  const query = useApiQuery(TRANSACTION_URL, {
    path: { transaction_id: transactionId },
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'pending' && data.method ? POLL_INTERVALS_MS[data.method] : false,
  });
  // The read itself can resolve a top-up, which changes the balance and the list.
  const resolvedAt = query.data?.resolvedAt;
  useEffect(() => {
    if (resolvedAt) cache.invalidate(WALLET_URLS);
  }, [cache, resolvedAt]);
  return query;
}

function useCacheTransaction(): (transaction: Transaction) => void {
  const cache = useApiCache();
  return (transaction) =>
    cache.setData(TRANSACTION_URL, { path: { transaction_id: transaction.id } }, transaction);
}

export function useCreateTopUp(): ApiMutation<Transaction, Schema<'TopUpRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) => api.post('/api/v1/top-ups', { body, idempotencyKey }),
    { onSuccess: useCacheTransaction() },
  );
}

export function useRequestWithdrawal(): ApiMutation<Transaction, Schema<'WithdrawalRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) => api.post('/api/v1/withdrawals', { body, idempotencyKey }),
    { onSuccess: useCacheTransaction() },
  );
}

/** Also refreshes the account, which holds the organization's default currency. */
export function useSetDefaultWallet(): ApiMutation<WalletOverview, Currency> {
  const { refreshAccountInBackground } = useSessionActions();
  return useApiMutation(
    (api, currency) => api.put('/api/v1/wallets/default', { body: { currency } }),
    { onSuccess: () => refreshAccountInBackground() },
  );
}

/** The caller shows the mutation's `error`. */
export function usePayDeposit(bookingId: string): ApiMutation<unknown> {
  return useApiMutation(
    (api, _variables, idempotencyKey) =>
      api.post('/api/v1/bookings/{booking_id}/pay-deposit', {
        path: { booking_id: bookingId },
        idempotencyKey,
      }),
    { errorToast: false },
  );
}

export function useShareStatement({ id, currency }: Wallet): ApiMutation<void, StatementPeriod> {
  const downloadFile = useDownloadFile();
  const { files } = usePlatform();
  return useApiMutation(
    async (_api, period) => {
      const file = await downloadFile(
        { name: `keelway-statement-${currency}.csv`, mimeType: 'text/csv' },
        '/api/v1/wallets/{wallet_id}/statement',
        { path: { wallet_id: id }, query: period },
      );
      await files.share(file);
    },
    { invalidates: [] },
  );
}
