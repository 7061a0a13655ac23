import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import {
  Card,
  CardHeader,
  Divider,
  IconText,
  Row,
  StatusPill,
  Text,
  VesselProfile,
} from '../../ui';
import { getCurrentWindows } from './availability';
import type { Vessel } from './queries';

const PROFILE_WIDTH = 96;
const STATUS_TONES = { listed: 'success', expired: 'warning', unlisted: 'neutral' } as const;

/** An offered vessel leaves the Market when the last of its windows has ended. */
function getMarketStatus({ listed, availability }: Vessel): keyof typeof STATUS_TONES {
  if (!listed) return 'unlisted';
  const isExpired = availability.length > 0 && getCurrentWindows(availability).length === 0;
  return isExpired ? 'expired' : 'listed';
}

export function VesselCard({ vessel }: { vessel: Vessel }): ReactNode {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const navigation = useNavigation();
  const status = getMarketStatus(vessel);
  const [nextWindow] = getCurrentWindows(vessel.availability);
  const availabilityText = nextWindow
    ? t('list.open', {
        port: nextWindow.openPortDetails.name,
        dates: format.dateRange(nextWindow.fromDate, nextWindow.toDate),
      })
    : t('list.noWindow');

  return (
    <Card onPress={() => navigation.navigate('Vessel', { vesselId: vessel.id })}>
      <CardHeader
        title={vessel.name}
        subtitle={t('typeAndImo', { type: t(`types.${vessel.type}`), imo: vessel.imo })}
        trailing={<StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
      />
      <Row justify="space-between" wrap>
        <Text variant="price">{t('dwtValue', { value: format.number(vessel.dwt) })}</Text>
        <VesselProfile type={vessel.type} holdCount={vessel.holds.length} width={PROFILE_WIDTH} />
      </Row>
      <Divider />
      <IconText icon={CalendarDays} text={availabilityText} />
    </Card>
  );
}
