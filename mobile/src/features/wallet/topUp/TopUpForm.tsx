import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CURRENCIES, type Currency } from '../../../core/money';
import { useFormat } from '../../../i18n/useFormat';
import { Card, ListGroup, ListRow, Notice, Section, Text } from '../../../ui';
import {
  CurrencyField,
  FormScreen,
  MoneyField,
  useFieldSchemas,
  useZodForm,
} from '../../../ui/form';
import { useIsOnline } from '../../session';
import { BalanceAmount } from '../BalanceAmount';
import { OfflineNotice } from '../OfflineNotice';
import { useCreateTopUp, type PaymentMethod, type WalletOverview } from '../queries';
import { getDefaultCurrency, getWallet, parseCurrency } from '../wallets';

const METHOD_ICONS = { card: CreditCard, bank_transfer: Landmark };

interface TopUpFormProps {
  overview: WalletOverview;
  amount?: string;
  /** Omit it to let the user choose. */
  currency?: Currency;
  /** Makes `amount` read-only. */
  isForDeposit: boolean;
  onCreated: (transactionId: string) => void;
}

export function TopUpForm({
  overview,
  amount,
  currency: fixedCurrency,
  isForDeposit,
  onCreated,
}: TopUpFormProps): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const fields = useFieldSchemas();
  const isOnline = useIsOnline();
  const createTopUp = useCreateTopUp();
  const defaultCurrency = getDefaultCurrency(overview);
  const [method, setMethod] = useState<PaymentMethod>(
    overview.topUpMethods.includes('card') ? 'card' : 'bank_transfer',
  );
  const form = useZodForm(
    z.object({ amount: fields.money(), currency: fields.choice(CURRENCIES) }),
    {
      amount: format.moneyInput(amount),
      currency: fixedCurrency ?? defaultCurrency,
    },
  );
  const { control } = form;
  const currency = parseCurrency(useWatch({ control, name: 'currency' })) ?? defaultCurrency;
  const available = t('topUp.available', {
    amount: format.money(getWallet(overview, currency).balance, currency),
  });

  return (
    <FormScreen
      form={form}
      title={t('topUp.title')}
      submitLabel={t(`topUp.submit.${method}`)}
      isSubmitDisabled={!isOnline}
      onSubmit={(values) => createTopUp.mutateAsync({ ...values, method })}
      onSuccess={(topUp) => onCreated(topUp.id)}
    >
      <OfflineNotice />
      {!fixedCurrency && (
        <CurrencyField control={control} name="currency" label={t('topUp.currency')} />
      )}
      {isForDeposit && amount ? (
        <Card variant="hero" label={t('deposit.shortfall')} gap="xs">
          <BalanceAmount amount={amount} currency={currency} />
          <Text variant="bodySmall" tone="secondary">
            {available}
          </Text>
        </Card>
      ) : (
        <MoneyField
          control={control}
          name="amount"
          currency={currency}
          label={t('topUp.amount')}
          hint={available}
        />
      )}
      <Section title={t('topUp.method')} variant="label">
        <ListGroup>
          {overview.topUpMethods.map((value) => (
            <ListRow
              key={value}
              icon={METHOD_ICONS[value]}
              tone={value === method ? 'brand' : 'neutral'}
              title={t(`methods.${value}`)}
              subtitle={t(`topUp.methodHints.${value}`)}
              selected={value === method}
              onPress={() => setMethod(value)}
            />
          ))}
        </ListGroup>
      </Section>
      {isForDeposit &&
        (method === 'card' ? (
          <Notice message={t('deposit.cardHint')} />
        ) : (
          <Notice tone="warning" message={t('deposit.transferHint')} />
        ))}
    </FormScreen>
  );
}
