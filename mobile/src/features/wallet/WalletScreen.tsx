import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '../../core/money';
import { convertToCalendarDate } from '../../core/timeZone';
import { useFormat } from '../../i18n/useFormat';
import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  QueryScreen,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
  Stack,
} from '../../ui';
import { BalanceCard } from './BalanceCard';
import { DownloadStatementButton } from './DownloadStatementButton';
import {
  useTransactions,
  useWallets,
  type TransactionCategory,
  type WalletOverview,
} from './queries';
import { TransactionRow } from './transaction/TransactionRow';
import { findWallet, getInitialCurrency } from './wallets';

const CATEGORIES: TransactionCategory[] = ['deposits', 'top_ups', 'payments', 'withdrawals'];

export function WalletScreen(): ReactNode {
  const { t } = useTranslation('wallet');
  const query = useWallets();
  const skeleton = (
    <Stack gap="lg">
      <Skeleton height={184} />
      <SkeletonList variant="row" />
    </Stack>
  );
  return (
    <QueryScreen query={query} title={t('title')} skeleton={skeleton}>
      {(overview) => <WalletContent overview={overview} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

interface WalletContentProps {
  overview: WalletOverview;
  onRefresh: () => Promise<unknown>;
}

function WalletContent({ overview, onRefresh }: WalletContentProps): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const [currency, setCurrency] = useState<Currency>(getInitialCurrency(overview));
  const [category, setCategory] = useState<TransactionCategory>();
  const transactions = useTransactions(currency, category);
  const wallet = findWallet(overview, currency);

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={t('title')}
          trailing={wallet && <DownloadStatementButton wallet={wallet} />}
        />
      }
    >
      <PagedList
        query={transactions}
        variant="row"
        onRefresh={onRefresh}
        keyExtractor={(transaction) => transaction.id}
        getSectionTitle={(transaction) => format.month(convertToCalendarDate(transaction.at))}
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        header={
          <>
            <BalanceCard overview={overview} currency={currency} onSelectCurrency={setCurrency} />
            <ChipRow>
              <Chip
                label={t('all', { ns: 'common' })}
                selected={!category}
                onPress={() => setCategory(undefined)}
              />
              {CATEGORIES.map((value) => (
                <Chip
                  key={value}
                  label={t(`categories.${value}`)}
                  selected={category === value}
                  onPress={() => setCategory(value)}
                />
              ))}
            </ChipRow>
          </>
        }
        empty={
          category ? (
            <EmptyState
              icon={ReceiptText}
              title={t('empty.filteredTitle')}
              message={t('empty.filteredMessage')}
              link={{ label: t('empty.showAll'), onPress: () => setCategory(undefined) }}
            />
          ) : (
            <EmptyState
              icon={ReceiptText}
              title={t('empty.title')}
              message={t('empty.message', { currency })}
            />
          )
        }
      />
    </Screen>
  );
}
