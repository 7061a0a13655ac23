import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  Chip,
  ChipRow,
  ConfirmSheet,
  ErrorNotice,
  KeyValueRow,
  Notice,
  Screen,
  ScreenHeader,
  Stack,
} from '../../ui';
import {
  DiscardGuard,
  MoneyField,
  TextField,
  useFieldSchemas,
  useFormSubmit,
  useZodForm,
} from '../../ui/form';
import { useIsOnline, useOrganization } from '../session';
import { OfflineNotice } from './OfflineNotice';
import { PayerScreen } from './PayerScreen';
import { useRequestWithdrawal } from './queries';
import { getDefaultCurrency, getWallet, parseCurrency, type WalletAmounts } from './wallets';

type WithdrawalValues = Omit<Schema<'WithdrawalRequest'>, 'currency'>;

export function WithdrawalScreen({ route, navigation }: ScreenProps<'Withdrawal'>): ReactNode {
  const { t } = useTranslation('wallet');
  return (
    <PayerScreen title={t('withdrawal.title')}>
      {(overview) => (
        <WithdrawalForm
          wallet={getWallet(
            overview,
            parseCurrency(route.params?.currency) ?? getDefaultCurrency(overview),
          )}
          onRequested={(transactionId) => navigation.replace('Transaction', { transactionId })}
        />
      )}
    </PayerScreen>
  );
}

interface WithdrawalFormProps {
  wallet: WalletAmounts;
  onRequested: (transactionId: string) => void;
}

function WithdrawalForm({
  wallet: { balance, currency },
  onRequested,
}: WithdrawalFormProps): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const fields = useFieldSchemas();
  const isOnline = useIsOnline();
  const requestWithdrawal = useRequestWithdrawal();
  const [reviewedValues, setReviewedValues] = useState<WithdrawalValues>();
  const [isReviewing, setIsReviewing] = useState(false);
  const available = format.money(balance, currency);
  const schema = z.object({
    amount: fields
      .money()
      .pipe(
        z
          .string()
          .refine(
            (amount) => new Big(amount).lte(balance),
            t('withdrawal.exceedsBalance', { amount: available }),
          ),
      ),
    accountName: fields.text(120),
    accountNumber: fields.text(64),
  });
  const form = useZodForm(schema, {
    amount: '',
    accountName: useOrganization().name,
    accountNumber: '',
  });
  const { control } = form;

  const review = useFormSubmit(form, (values) => {
    setReviewedValues(values);
    setIsReviewing(true);
  });
  const confirmation = useFormSubmit(
    form,
    async (values) => {
      const withdrawal = await requestWithdrawal
        .mutateAsync({ ...values, currency })
        .finally(() => setIsReviewing(false));
      form.reset(form.getValues(), { keepValues: true });
      return withdrawal.id;
    },
    onRequested,
  );

  return (
    <Screen
      header={<ScreenHeader title={t('withdrawal.title')} />}
      footer={
        <>
          <OfflineNotice />
          <ErrorNotice error={confirmation.error} />
          <Button label={t('withdrawal.review')} disabled={!isOnline} onPress={review.submit} />
        </>
      }
    >
      <Stack gap="sm">
        <MoneyField
          control={control}
          name="amount"
          currency={currency}
          label={t('withdrawal.amount')}
          hint={t('withdrawal.available', { amount: available })}
        />
        <ChipRow wrap>
          <Chip
            label={t('withdrawal.all')}
            onPress={() =>
              form.setValue('amount', format.moneyInput(balance), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </ChipRow>
      </Stack>
      <TextField
        control={control}
        name="accountName"
        label={t('withdrawal.accountName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="accountNumber"
        label={t('withdrawal.accountNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice message={t('withdrawal.info')} />
      <DiscardGuard control={control} />
      {reviewedValues && (
        <ConfirmSheet
          visible={isReviewing}
          onClose={() => setIsReviewing(false)}
          onConfirm={confirmation.submit}
          loading={confirmation.isSubmitting}
          title={t('withdrawal.confirmTitle')}
          message={t('withdrawal.confirmMessage')}
          confirmLabel={t('withdrawal.confirm')}
          amount={{
            label: t('withdrawal.amount'),
            value: format.money(reviewedValues.amount, currency),
          }}
        >
          <Stack gap="sm">
            <KeyValueRow label={t('transaction.accountName')} value={reviewedValues.accountName} />
            <KeyValueRow label={t('transaction.account')} value={reviewedValues.accountNumber} />
          </Stack>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
