import type { ReactNode } from 'react';

import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../../ui';
import { getAmountVariant } from '../BalanceAmount';
import type { TransactionSummary } from '../queries';
import { formatTransactionAmount } from './presentation';

interface TransactionAmountProps {
  transaction: TransactionSummary;
  isLarge?: boolean;
}

export function TransactionAmount({ transaction, isLarge }: TransactionAmountProps): ReactNode {
  const text = formatTransactionAmount(transaction, useFormat());
  const isFailed = transaction.status === 'failed';
  const isCredited = transaction.status === 'succeeded' && transaction.direction === 'incoming';
  const resolvedTone = isCredited ? 'success' : 'neutral';
  return (
    <Text
      variant={isLarge ? getAmountVariant(text.length) : 'bodyStrong'}
      tone={isFailed ? 'secondary' : resolvedTone}
      weight={isFailed ? 'regular' : undefined}
      strikethrough={isFailed}
      tabular={!isLarge}
    >
      {text}
    </Text>
  );
}
