import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { KeyValueRow, Stack, Text, TotalRow } from '../../ui';
import { isPositive, negateAmount } from './amounts';
import type { Statement } from './queries';
import { useStatementText } from './useStatementText';

interface StatementLinesProps {
  statement: Statement;
  /** Adds where each figure comes from. */
  showSources?: boolean;
}

interface Line {
  kind: 'freight' | 'demurrage' | 'despatch' | 'deposit' | 'depositReturned' | 'depositToReturn';
  amount: string;
  source?: string;
}

/** The lines sum to what the shipper owes, which is negative when the carrier owes it. */
export function StatementLines({ statement, showSources = false }: StatementLinesProps): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const text = useStatementText(statement);
  const { currency, payer, status, despatchAmount, demurrageAmount } = statement;
  const laytimeSource = t(`laytimeSources.${statement.laytimeSource}`);

  const lines: Line[] = [
    {
      kind: 'freight',
      amount: statement.freightAmount,
      source: t(`tonnesSources.${statement.tonnesSource}`, {
        tonnes: format.tonnes(statement.loadedT),
        rate: format.rate(statement.rate, currency),
      }),
    },
  ];
  if (isPositive(demurrageAmount) || !isPositive(despatchAmount)) {
    lines.push({ kind: 'demurrage', amount: demurrageAmount, source: laytimeSource });
  }
  if (isPositive(despatchAmount)) {
    lines.push({ kind: 'despatch', amount: negateAmount(despatchAmount), source: laytimeSource });
  }
  if (isPositive(statement.depositAmount)) {
    lines.push({ kind: 'deposit', amount: negateAmount(statement.depositAmount) });
  }
  if (isPositive(statement.depositRefundedAmount)) {
    lines.push({ kind: 'depositReturned', amount: statement.depositRefundedAmount });
  }
  if (isPositive(statement.depositRefundableAmount)) {
    lines.push({ kind: 'depositToReturn', amount: statement.depositRefundableAmount });
  }

  return (
    <>
      {lines.map(({ kind, amount, source }) => (
        <Stack key={kind} gap="none">
          <KeyValueRow label={t(`lines.${kind}`)} value={format.money(amount, currency)} />
          {showSources && source ? <Text variant="footnote">{source}</Text> : null}
        </Stack>
      ))}
      <TotalRow
        label={t(`totals.${status === 'paid' ? 'paid' : 'due'}.${payer ?? 'none'}`)}
        value={text.amount}
      />
    </>
  );
}
