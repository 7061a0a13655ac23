import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import {
  Card,
  IconTile,
  KeyValueRow,
  Notice,
  Row,
  Stack,
  StatusPill,
  Text,
  type Tone,
} from '../../../ui';
import type { Transaction } from '../queries';
import { BankTransferCard } from './BankTransferCard';
import { formatPaymentMethod, getTransactionKind, KIND_STYLES } from './presentation';
import { TransactionAmount } from './TransactionAmount';

const STATUS_TONES: Record<Transaction['status'], Tone> = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'error',
};

interface TransactionDetailsProps {
  transaction: Transaction;
  /** Shown below the amount. */
  notice?: ReactNode;
}

export function TransactionDetails({ transaction, notice }: TransactionDetailsProps): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const { status, accountLastDigits, bankTransferInstructions, providerRef, rejectionReason } =
    transaction;
  const kind = getTransactionKind(transaction);
  const rows = [
    { label: t('transaction.date'), value: format.dateTime(transaction.at) },
    { label: t('transaction.booking'), value: transaction.bookingReference },
    { label: t('transaction.counterparty'), value: transaction.counterpartyName },
    { label: t('transaction.method'), value: formatPaymentMethod(transaction, t) },
    { label: t('transaction.accountName'), value: transaction.accountName },
    {
      label: t('transaction.account'),
      value: accountLastDigits && t('transaction.accountDigits', { digits: accountLastDigits }),
    },
    {
      label: t('transaction.reference'),
      value: transaction.method === 'card' || bankTransferInstructions ? null : providerRef,
    },
  ];

  return (
    <>
      <Stack gap="sm" align="center" padding="sm" aria-live="polite">
        <IconTile {...KIND_STYLES[kind]} size={64} />
        <Text variant="section" role="heading" align="center">
          {t(`kinds.${kind}.title`)}
        </Text>
        <TransactionAmount transaction={transaction} isLarge />
        <Text tone="secondary" align="center">
          {t(`kinds.${kind}.message`)}
        </Text>
      </Stack>
      {notice}
      {rejectionReason ? (
        <Notice tone="error" lead={t('transaction.reason')} message={rejectionReason} />
      ) : null}
      <BankTransferCard transaction={transaction} />
      <Card gap="md">
        <Row justify="space-between">
          <Text variant="bodySmall" tone="secondary">
            {t('transaction.status')}
          </Text>
          <StatusPill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Row>
        {rows.map(({ label, value }) =>
          value ? <KeyValueRow key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </>
  );
}
