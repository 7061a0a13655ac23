import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { ListGroup, Row, Section, spacing, Stack, Text } from '../../ui';
import { useExactDuration } from './useExactDuration';

type Period = Schema<'LaytimePeriodResponse'>;

function getCountingKind({ countedPct }: Period): 'full' | 'none' | 'partial' {
  if (countedPct === 100) return 'full';
  return countedPct === 0 ? 'none' : 'partial';
}

function PeriodRow({ period, timeZone }: { period: Period; timeZone: string }): ReactNode {
  const { t } = useTranslation('laytime');
  const format = useFormat();
  const formatDuration = useExactDuration();
  const { startsAt, endsAt, isOnDemurrage } = period;
  const kind = getCountingKind(period);
  const duration = formatDuration((Date.parse(endsAt) - Date.parse(startsAt)) / 1000);
  const isSameDay = format.day(startsAt, timeZone) === format.day(endsAt, timeZone);
  const countedTone = isOnDemurrage ? 'error' : undefined;
  return (
    <Stack accessible gap="none" style={styles.row}>
      <Row justify="space-between" align="baseline">
        <Text variant="bodyStrong">{t(`reasons.${period.reason}`)}</Text>
        <Text
          variant="bodySmall"
          weight="semibold"
          align="right"
          style={styles.duration}
          tabular
          tone={kind === 'none' ? 'secondary' : countedTone}
          strikethrough={kind === 'none'}
        >
          {kind === 'none' ? duration : formatDuration(period.countedSeconds)}
        </Text>
      </Row>
      <Text variant="caption">
        {t('period.range', {
          start: format.dateTime(startsAt, timeZone),
          end: isSameDay ? format.time(endsAt, timeZone) : format.dateTime(endsAt, timeZone),
        })}
      </Text>
      <Text variant="caption">
        {t(isOnDemurrage ? `period.${kind}OnDemurrage` : `period.${kind}`, {
          percent: format.percent(period.countedPct),
          duration,
        })}
      </Text>
    </Stack>
  );
}

export function PeriodList({ call }: { call: Schema<'LaytimePortCallResponse'> }): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'portCall' });
  const format = useFormat();
  const { periods, port } = call;
  const offsets = new Set(
    periods
      .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
      .map((instant) => format.utcOffset(instant, port.timeZone)),
  );
  if (periods.length === 0) return null;
  return (
    <Section
      variant="label"
      title={t('periods')}
      trailing={
        <Text variant="footnote">{t('portTime', { offset: [...offsets].join(' / ') })}</Text>
      }
    >
      <ListGroup>
        {periods.map((period, index) => (
          <PeriodRow key={index} period={period} timeZone={port.timeZone} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  duration: { flexShrink: 0, maxWidth: '60%' },
});
