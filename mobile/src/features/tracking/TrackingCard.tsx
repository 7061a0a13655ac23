import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MISSING_VALUE } from '../../core/format/formatter';
import { useFormat } from '../../i18n/useFormat';
import { Card, Notice, radius, Stack, StatGrid, Text } from '../../ui';
import { RouteMap } from '../maps';
import { EtaSummary } from './EtaSummary';
import type { Position, TrackedVoyage } from './queries';
import { useLiveTracking } from './useLiveTracking';
import { useMapContent } from './useMapContent';

const MAX_MAP_HEIGHT = 360;
/** Keeps the ETA in view on a small phone. */
const MAP_WINDOW_FRACTION = 0.35;

function PositionDetails({
  position,
  remainingNm,
}: {
  position: Position;
  remainingNm: number | null;
}): ReactNode {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const { speedKn, courseDeg, reportedAt } = position;
  return (
    <>
      <StatGrid
        stats={[
          {
            label: t('toGo'),
            value: remainingNm === null ? MISSING_VALUE : format.distance(remainingNm),
          },
          { label: t('speed'), value: speedKn === null ? MISSING_VALUE : format.speed(speedKn) },
          {
            label: t('course'),
            value: courseDeg === null ? MISSING_VALUE : format.course(courseDeg),
          },
        ]}
      />
      <Text variant="footnote">
        {t('lastPosition', {
          position: format.position(position),
          time: format.dateTime(reportedAt),
        })}
      </Text>
    </>
  );
}

/** The map of a voyage in progress, with its ETA below. */
export function TrackingCard({ voyage }: { voyage: TrackedVoyage }): ReactNode {
  const { t } = useTranslation('tracking');
  const live = useLiveTracking(voyage);
  const tracking = live.query.data;
  const { height } = useWindowDimensions();
  const content = useMapContent(voyage, live);
  return (
    <Card padding="none" gap="none" style={styles.card}>
      <RouteMap
        {...content}
        style={{ height: Math.min(MAX_MAP_HEIGHT, height * MAP_WINDOW_FRACTION) }}
      />

      <Stack padding="lg">
        <EtaSummary
          port={voyage.dischargePortDetails}
          etaAt={live.etaAt}
          progress={tracking?.progress ?? null}
        />
        {live.position ? (
          <PositionDetails position={live.position} remainingNm={live.remainingNm} />
        ) : (
          <Text variant="caption">{t('noPosition')}</Text>
        )}
        {tracking?.hasUnconfirmedJump && <Notice tone="warning" message={t('jump')} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.hero } });
