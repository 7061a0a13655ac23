import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { ConfirmSheet } from '../../../ui';
import { LaytimeTermsCard } from '../../laytime';
import { useAcceptQuote, type Quote } from '../queries';
import type { ThreadSheetProps } from './types';

/** The carrier's acceptance. `quote` is the one that the user saw, even if another replaces it. */
export function AcceptSheet({
  enquiry,
  quote,
  visible,
  onClose,
}: ThreadSheetProps & { quote: Quote }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const navigation = useNavigation();
  const acceptQuote = useAcceptQuote();

  function openBooking({ id }: { id: string }): void {
    onClose();
    navigation.navigate('Booking', { bookingId: id });
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('accept.title', { rate: format.rate(quote.rate, quote.currency) })}
      message={t('accept.message', {
        name: enquiry.counterparty.name,
        quantity: format.tonnes(quote.quantityT),
      })}
      amount={{
        label: t('quote.freight'),
        value: format.money(quote.freightAmount, quote.currency),
      }}
      confirmLabel={t('accept.confirm')}
      loading={acceptQuote.isPending}
      error={acceptQuote.error}
      onConfirm={() => acceptQuote.mutate(quote.id, { onSuccess: openBooking })}
    >
      <LaytimeTermsCard terms={quote.laytimeTerms} currency={quote.currency} />
    </ConfirmSheet>
  );
}
