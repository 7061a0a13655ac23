import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ListRow, type IconComponent, type Tone } from '../../ui';
import { useTimeLeft } from '../bookings';
import type { HomeAction } from './queries';

const APPEARANCES: Record<HomeAction['kind'], { icon: IconComponent; tone: Tone }> = {
  confirm_booking: { icon: ClipboardCheck, tone: 'success' },
  pay_deposit: { icon: Timer, tone: 'warning' },
  answer_cancellation: { icon: Ban, tone: 'error' },
  answer_enquiry: { icon: MessageSquare, tone: 'info' },
  answer_quote: { icon: MessageSquare, tone: 'info' },
  review_statement: { icon: ReceiptText, tone: 'info' },
  answer_dispute: { icon: ReceiptText, tone: 'error' },
  pay_statement_refund: { icon: ReceiptText, tone: 'warning' },
  report_position: { icon: MapPin, tone: 'warning' },
};

function DetailRow({ action, detail }: { action: HomeAction; detail: string }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const navigation = useNavigation();
  const { kind, recordId, vesselName, quantityT, amount, currency } = action;
  const hasAmount = amount !== null && currency !== null;
  const title = t(`actions.${kind}`, {
    amount: hasAmount ? format.money(amount, currency) : '',
    rate: hasAmount ? format.rate(amount, currency) : '',
    quantity: quantityT === null ? '' : format.tonnes(quantityT),
  });

  function openRecord(): void {
    switch (kind) {
      case 'confirm_booking':
      case 'pay_deposit':
      case 'answer_cancellation':
        return navigation.navigate('Booking', { bookingId: recordId });
      case 'answer_enquiry':
      case 'answer_quote':
        return navigation.navigate('Enquiry', { enquiryId: recordId });
      case 'review_statement':
      case 'answer_dispute':
      case 'pay_statement_refund':
        return navigation.navigate('FreightStatement', { bookingId: recordId });
      case 'report_position':
        return navigation.navigate('PositionForm', { voyageId: recordId });
    }
  }

  return (
    <ListRow
      {...APPEARANCES[kind]}
      title={title}
      subtitle={`${vesselName} · ${detail}`}
      onPress={openRecord}
    />
  );
}

function CountdownRow({ action, dueAt }: { action: HomeAction; dueAt: string }): ReactNode {
  const { t } = useTranslation('home');
  const timeLeft = useTimeLeft(dueAt);
  const detail = timeLeft ? t('actions.timeLeft', { timeLeft }) : t('actions.expired');
  return <DetailRow action={action} detail={detail} />;
}

export function ActionRow({ action }: { action: HomeAction }): ReactNode {
  const { t } = useTranslation('home');
  if (action.dueAt) return <CountdownRow action={action} dueAt={action.dueAt} />;
  return <DetailRow action={action} detail={action.counterpartyName ?? t('actions.noPosition')} />;
}
