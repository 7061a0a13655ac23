import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { computeFreight, type Currency } from '../../../core/money';
import { useFormat } from '../../../i18n/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import { Card, KeyValueRow, QueryScreen } from '../../../ui';
import {
  ChoiceChipsField,
  CurrencyField,
  FieldRow,
  FormScreen,
  MoneyField,
  NumberField,
  TextField,
  TonnesField,
  useFieldSchemas,
  useParsedValue,
} from '../../../ui/form';
import { LaytimeTermsField } from '../../laytime';
import { PermissionGuard } from '../../session';
import { describeSubject } from '../describeSubject';
import { useEnquiry, useSendQuote, type Enquiry } from '../queries';
import { useQuoteForm } from './useQuoteForm';

function QuoteForm({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'quote' });
  const format = useFormat();
  const fields = useFieldSchemas();
  const navigation = useNavigation();
  const sendQuote = useSendQuote(enquiry.id);
  const { form, expiryOptions } = useQuoteForm(enquiry);
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' }) as Currency;
  const rate = useParsedValue(control, 'rate', fields.money());
  const quantityT = useParsedValue(control, 'quantityT', fields.tonnes());
  const { latestQuote, role } = enquiry;
  const isCarrier = role === 'carrier';
  return (
    <FormScreen
      form={form}
      title={t(latestQuote ? 'newTitle' : `start.${role}`)}
      subtitle={describeSubject(enquiry, format)}
      submitLabel={t('submit')}
      onSubmit={({ depositPct, ...values }) =>
        sendQuote.mutateAsync({
          ...values,
          depositPct: isCarrier ? depositPct : null,
        })
      }
      onSuccess={() => navigation.navigate('Enquiry', { enquiryId: enquiry.id }, { pop: true })}
    >
      <MoneyField
        control={control}
        name="rate"
        label={t('rate')}
        hint={
          latestQuote
            ? t('lastRate', { rate: format.rate(latestQuote.rate, latestQuote.currency) })
            : undefined
        }
        currency={currency}
        isRate
      />
      <FieldRow>
        <TonnesField control={control} name="quantityT" label={t('quantity')} />
        <NumberField
          control={control}
          name="depositPct"
          label={t('deposit')}
          hint={isCarrier ? undefined : t('depositHint')}
          unit="%"
          disabled={!isCarrier}
        />
      </FieldRow>
      <Card variant="muted" padding="md">
        <KeyValueRow
          label={t('freight')}
          value={format.money(computeFreight(quantityT ?? 0, rate ?? '0'), currency)}
        />
      </Card>
      <ChoiceChipsField
        control={control}
        name="expiresAt"
        label={t('validFor')}
        options={expiryOptions}
      />
      <CurrencyField control={control} name="currency" label={t('currency')} />
      <LaytimeTermsField control={control} name="laytimeTerms" currency={currency} />
      <TextField
        control={control}
        name="terms"
        label={t('terms')}
        hint={t('termsHint')}
        multiline
      />
    </FormScreen>
  );
}

export function QuoteFormScreen({ route }: ScreenProps<'QuoteForm'>): ReactNode {
  const { t } = useTranslation('enquiries');
  const query = useEnquiry(route.params.enquiryId);
  return (
    <PermissionGuard permission="trade" title={t('quote.title')}>
      <QueryScreen query={query} title={t('quote.title')}>
        {(enquiry) => <QuoteForm enquiry={enquiry} />}
      </QueryScreen>
    </PermissionGuard>
  );
}
