import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Card, CardHeader, Divider, IconText, RouteLine, Row, Text, VerifiedName } from '../../ui';
import { BookingStatusPill } from './BookingStatusPill';
import { getCounterparty } from './counterparty';
import type { BookingSummary } from './queries';
import { useTimeLeft } from './useTimeLeft';

function DepositDeadline({
  booking,
  dueAt,
}: {
  booking: BookingSummary;
  dueAt: string;
}): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const timeLeft = useTimeLeft(dueAt);
  const amount = format.money(booking.depositAmount, booking.currency);
  const text = timeLeft ? t('card.depositDue', { amount, timeLeft }) : t('deadline.passed');
  return <IconText icon={Timer} text={text} tone="warning" />;
}

function NextStep({ booking }: { booking: BookingSummary }): ReactNode {
  const { t } = useTranslation('bookings');
  if (booking.status === 'confirmed' && booking.depositDueAt) {
    return <DepositDeadline booking={booking} dueAt={booking.depositDueAt} />;
  }
  if (booking.allowedActions.includes('confirm')) {
    return <IconText icon={CircleAlert} text={t('card.needsAnswer')} tone="brand" />;
  }
  if (booking.cancellationProposedBy) {
    return <IconText icon={CircleAlert} text={t('card.cancellationProposed')} tone="warning" />;
  }
  return null;
}

/** A booking in a list. Opens the booking. */
export function BookingCard({ booking }: { booking: BookingSummary }): ReactNode {
  const format = useFormat();
  const navigation = useNavigation();
  const counterparty = getCounterparty(booking);
  return (
    <Card gap="md" onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <CardHeader
        title={booking.commodity}
        subtitle={<VerifiedName name={counterparty.name} verified={counterparty.isVerified} />}
        trailing={<BookingStatusPill status={booking.status} />}
      />
      <RouteLine
        origin={booking.loadPortDetails.name}
        destination={booking.dischargePortDetails.name}
        originCaption={format.dateRange(booking.laycanStart, booking.laycanEnd)}
        destinationCaption={booking.vesselName}
      />
      <Divider />
      <Row justify="space-between" wrap>
        <Row wrap style={{ flexShrink: 1 }}>
          <Text variant="caption">{booking.reference}</Text>
          <Text variant="caption" tone="neutral" weight="semibold">
            {format.tonnes(booking.quantityT)}
          </Text>
        </Row>
        <Text variant="cardTitle" tabular>
          {format.money(booking.freightAmount, booking.currency)}
        </Text>
      </Row>
      <NextStep booking={booking} />
    </Card>
  );
}
