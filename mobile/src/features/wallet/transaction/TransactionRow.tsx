import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { ListRow } from '../../../ui';
import type { TransactionSummary } from '../queries';
import { formatPaymentMethod, getTransactionKind, KIND_STYLES } from './presentation';
import { TransactionAmount } from './TransactionAmount';

export function TransactionRow({ transaction }: { transaction: TransactionSummary }): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const navigation = useNavigation();
  const kind = getTransactionKind(transaction);
  const detail =
    kind === 'withdrawalPending'
      ? t('statuses.pending')
      : (transaction.bookingReference ?? formatPaymentMethod(transaction, t));
  return (
    <ListRow
      {...KIND_STYLES[kind]}
      title={t(`kinds.${kind}.title`)}
      subtitle={[detail, format.day(transaction.at)].filter(Boolean).join(' · ')}
      value={<TransactionAmount transaction={transaction} />}
      onPress={() => navigation.navigate('Transaction', { transactionId: transaction.id })}
    />
  );
}
