import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { ActionSheet, Card, getVisibleData, Icon, Row, Stack, Text } from '../../ui';
import { BalanceBar } from './BalanceBar';
import { useVoyageLaytime } from './queries';
import { useEventNames } from './useEventNames';

type BookingLaytime = Schema<'BookingLaytimeSummary'>;

interface BookingGroup {
  call: Schema<'LaytimePortCallSummary'>;
  isReversible: boolean;
  bookings: BookingLaytime[];
}

/** Bookings with the same result at `portCall` share a card. */
function groupBookings(bookings: BookingLaytime[], portCall: Schema<'PortCall'>): BookingGroup[] {
  const groups = new Map<string, BookingGroup>();
  for (const booking of bookings) {
    const { isReversible } = booking;
    const call = booking.portCalls.find((item) => item.portCall === portCall);
    if (!call) continue;
    const key = JSON.stringify([call, isReversible]);
    const group = groups.get(key) ?? { call, isReversible, bookings: [] };
    group.bookings.push(booking);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function GroupCard({
  group: { call, isReversible, bookings },
  showReferences,
}: {
  group: BookingGroup;
  showReferences: boolean;
}): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'balance' });
  const navigation = useNavigation();
  const formatEvents = useEventNames();
  const [isChoosing, setIsChoosing] = useState(false);
  const actions = bookings.map(({ bookingId, reference }) => ({
    label: reference,
    onPress: () => navigation.navigate('Laytime', { bookingId, portCall: call.portCall }),
  }));
  return (
    <>
      <Card onPress={actions.length > 1 ? () => setIsChoosing(true) : actions[0]?.onPress}>
        <Row>
          <Stack gap="sm" fill>
            <BalanceBar call={call} isReversible={isReversible} />
          </Stack>
          <Icon icon={ChevronRight} tone="secondary" size={18} />
        </Row>
        {call.missingEvents.length > 0 && (
          <Text variant="caption" tone="warning">
            {t('missing', { events: formatEvents(call.missingEvents) })}
          </Text>
        )}
        {showReferences && (
          <Text variant="footnote">{bookings.map(({ reference }) => reference).join(', ')}</Text>
        )}
      </Card>
      <ActionSheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('chooseBooking')}
        actions={actions}
      />
    </>
  );
}

/** The laytime of the organization's bookings at one port call. Nothing if none has terms. */
export function VoyageLaytimeCards({
  voyageId,
  portCall,
}: {
  voyageId: string;
  portCall: Schema<'PortCall'>;
}): ReactNode {
  const laytime = getVisibleData(useVoyageLaytime(voyageId));
  const groups = groupBookings(laytime?.bookings ?? [], portCall);
  return groups.map((group) => (
    <GroupCard
      key={group.bookings[0]?.bookingId}
      group={group}
      showReferences={groups.length > 1}
    />
  ));
}
