import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { EmptyState, QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { PayerScreen } from '../PayerScreen';
import { useTransaction, type Transaction } from '../queries';
import { parseCurrency } from '../wallets';
import { TopUpForm } from './TopUpForm';
import { TopUpProgress } from './TopUpProgress';

const AMOUNT_PATTERN = /^\d{1,15}(\.\d{1,2})?$/;

/** With `bookingId`, tops up exactly `amount` and then pays that booking's deposit. */
export function TopUpScreen({ route, navigation }: ScreenProps<'TopUp'>): ReactNode {
  const { t } = useTranslation('wallet');
  const [transactionId, setTransactionId] = useState<string>();
  const { bookingId } = route.params ?? {};
  // The parameters can come from a link.
  const amount = route.params?.amount?.match(AMOUNT_PATTERN)?.[0];
  const currency = parseCurrency(route.params?.currency);

  if (transactionId) {
    return (
      <CreatedTopUp
        transactionId={transactionId}
        bookingId={bookingId}
        onTryAgain={(topUp) => {
          navigation.setParams({ amount: topUp.amount, currency: topUp.currency });
          setTransactionId(undefined);
        }}
      />
    );
  }
  return (
    <PayerScreen title={t('topUp.title')}>
      {(overview) =>
        overview.topUpMethods.length > 0 ? (
          <TopUpForm
            overview={overview}
            amount={amount}
            currency={currency}
            isForDeposit={Boolean(bookingId)}
            onCreated={setTransactionId}
          />
        ) : (
          <Screen header={<ScreenHeader title={t('topUp.title')} />}>
            <EmptyState
              icon={CreditCard}
              title={t('topUp.unavailableTitle')}
              message={t('topUp.unavailableMessage')}
            />
          </Screen>
        )
      }
    </PayerScreen>
  );
}

interface CreatedTopUpProps {
  transactionId: string;
  bookingId?: string;
  onTryAgain: (topUp: Transaction) => void;
}

function CreatedTopUp({ transactionId, bookingId, onTryAgain }: CreatedTopUpProps): ReactNode {
  const { t } = useTranslation('wallet');
  const query = useTransaction(transactionId);
  return (
    <QueryScreen query={query} title={t('topUp.title')}>
      {(topUp) => (
        <TopUpProgress
          title={t('topUp.title')}
          topUp={topUp}
          bookingId={bookingId}
          startsInCheckout
          onRefresh={query.refetch}
          onTryAgain={() => onTryAgain(topUp)}
        />
      )}
    </QueryScreen>
  );
}
