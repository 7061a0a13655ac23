import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { Card, QueryView, Skeleton, spacing, Stack, Text } from '../../ui';
import { useVoyage } from '../voyages/queries';
import type { TrackedVoyage } from './queries';
import { TrackingBackdrop } from './TrackingBackdrop';
import { useLiveTracking } from './useLiveTracking';
import { useAgeLabel } from './useMapContent';

const MIN_HEIGHT = 168;

interface ShipmentHeroProps {
  voyage: TrackedVoyage;
  /** Replaces the distance to go. */
  subtitle?: string;
}

export function ShipmentHero({ voyage, subtitle }: ShipmentHeroProps): ReactNode {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const navigation = useNavigation();
  const live = useLiveTracking(voyage);
  const ageLabel = useAgeLabel(live);
  const [textWidth, setTextWidth] = useState(0);
  const { etaAt, remainingNm } = live;
  const speedKn = live.isStale || live.isPending ? null : live.position?.speedKn;
  const status =
    typeof speedKn === 'number' ? `${t('atSea')} · ${format.speed(speedKn)}` : ageLabel;
  const caption =
    subtitle ??
    (typeof remainingNm === 'number' &&
      t('distanceToGo', { distance: format.distance(remainingNm) }));
  const { name: port, timeZone } = voyage.dischargePortDetails;
  return (
    <Card variant="hero" onPress={() => navigation.navigate('Voyage', { voyageId: voyage.id })}>
      <TrackingBackdrop voyage={voyage} live={live} textWidth={spacing.lg + textWidth} />
      <Stack
        justify="space-between"
        style={styles.text}
        onLayout={({ nativeEvent: { layout } }) => setTextWidth(layout.width)}
      >
        <Stack gap="xs">
          <Text variant="label" tone={live.isStale ? 'warning' : undefined}>
            {status ?? t('atSea')}
          </Text>
          <Text variant="section">{voyage.vessel.name}</Text>
          {caption && <Text variant="caption">{caption}</Text>}
        </Stack>
        <Stack gap="xs">
          <Text variant="label">{t('eta', { port })}</Text>
          <Text variant="bodyStrong">{etaAt ? format.portTime(etaAt, timeZone) : t('noEta')}</Text>
        </Stack>
      </Stack>
    </Card>
  );
}

/** Compact live tracking of a voyage in progress. It opens the voyage. */
export function ShipmentTracker({ voyageId }: { voyageId: string }): ReactNode {
  const query = useVoyage(voyageId);
  return (
    <QueryView query={query} skeleton={<Skeleton height={MIN_HEIGHT} />}>
      {(voyage) => <ShipmentHero voyage={voyage} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'flex-start', maxWidth: '64%', minHeight: MIN_HEIGHT - 2 * spacing.lg },
});
