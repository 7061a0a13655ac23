import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Button, QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { useTransaction } from '../queries';
import { TopUpProgress } from '../topUp/TopUpProgress';
import { TransactionDetails } from './TransactionDetails';

export function TransactionScreen({ route, navigation }: ScreenProps<'Transaction'>): ReactNode {
  const { t } = useTranslation('wallet');
  const query = useTransaction(route.params.transactionId);
  const title = t('transaction.title');
  return (
    <QueryScreen query={query} title={title}>
      {(transaction) => {
        const { amount, currency, bookingId } = transaction;
        if (transaction.type === 'topup') {
          return (
            <TopUpProgress
              title={title}
              topUp={transaction}
              onRefresh={query.refetch}
              onTryAgain={() => navigation.replace('TopUp', { amount, currency })}
            />
          );
        }
        const footer = bookingId ? (
          <Button
            label={t('transaction.viewBooking')}
            onPress={() => navigation.navigate('Booking', { bookingId })}
          />
        ) : (
          <Button label={t('actions.done', { ns: 'common' })} onPress={navigation.goBack} />
        );
        return (
          <Screen header={<ScreenHeader title={title} />} onRefresh={query.refetch} footer={footer}>
            <TransactionDetails transaction={transaction} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
