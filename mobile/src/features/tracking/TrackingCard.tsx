import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { Card, Notice, radius, Stack, StatGrid, Text } from '../../ui';
import { RouteMap } from '../maps';
import { EtaSummary } from './EtaSummary';
import type { Position, TrackedVoyage } from './queries';
import { useLiveTracking } from './useLiveTracking';
import { useMapContent } from './useMapContent';

const MISSING_VALUE = '–';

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

/** The map of a voyage that has sailed, with its ETA below. */
export function TrackingCard({ voyage }: { voyage: TrackedVoyage }): ReactNode {
  const { t } = useTranslation('tracking');
  const live = useLiveTracking(voyage);
  const tracking = live.query.data;
  const content = useMapContent(voyage, live);
  return (
    <Card padding="none" gap="none" style={styles.card}>
      <RouteMap {...content} style={styles.map} />
      {voyage.status !== 'completed' && (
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
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.hero }, map: { height: 300 } });
