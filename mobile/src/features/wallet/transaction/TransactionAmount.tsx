import type { ReactNode } from 'react';

import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../../ui';
import type { TransactionSummary } from '../queries';
import { useLargeAmountProps } from '../useLargeAmountProps';
import { formatTransactionAmount } from './presentation';

// The scale limit keeps a long amount on one line.
const ROW_PROPS = { variant: 'bodyStrong', tabular: true, maxFontSizeMultiplier: 1.5 } as const;

interface TransactionAmountProps {
  transaction: TransactionSummary;
  isLarge?: boolean;
}

export function TransactionAmount({ transaction, isLarge }: TransactionAmountProps): ReactNode {
  const text = formatTransactionAmount(transaction, useFormat());
  const largeProps = useLargeAmountProps(text);
  const isFailed = transaction.status === 'failed';
  const isCredited = transaction.status === 'succeeded' && transaction.direction === 'incoming';
  const resolvedTone = isCredited ? 'success' : 'neutral';
  return (
    <Text
      {...(isLarge ? largeProps : ROW_PROPS)}
      tone={isFailed ? 'secondary' : resolvedTone}
      weight={isFailed ? 'regular' : undefined}
      strikethrough={isFailed}
    >
      {text}
    </Text>
  );
}
