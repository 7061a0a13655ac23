import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { ProgressBar, Row, Text, type Tone } from '../../ui';

interface BalanceBarProps {
  call: Schema<'LaytimePortCallSummary'>;
  isReversible: boolean;
}

/** The heading and bar of a laytime card. */
export function BalanceBar({ call, isReversible }: BalanceBarProps): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'balance' });
  const format = useFormat();
  const { allowedSeconds, usedSeconds, remainingSeconds, demurrageSeconds, despatchSeconds } =
    call.balance;
  const formatSeconds = (seconds: number) => ({ duration: format.duration(seconds / 3600) });

  function getHeadline(): { text: string; tone?: Tone } {
    if (demurrageSeconds) {
      return { text: t('onDemurrage', formatSeconds(demurrageSeconds)), tone: 'error' };
    }
    if (call.status === 'incomplete' || call.status === 'too_long') {
      return { text: t('notCounted'), tone: 'warning' };
    }
    if (call.status === 'not_started' && !usedSeconds) return { text: t('notStarted') };
    const text = despatchSeconds
      ? t('saved', formatSeconds(despatchSeconds))
      : t('left', formatSeconds(remainingSeconds));
    return { text, tone: 'success' };
  }

  const headline = getHeadline();
  return (
    <>
      <Row justify="space-between" wrap>
        <Text variant="label">{t(isReversible ? 'pooledTitle' : 'title')}</Text>
        <Text variant="bodySmall" weight="semibold" tone={headline.tone} tabular>
          {headline.text}
        </Text>
      </Row>
      <ProgressBar
        label={t('progress')}
        fraction={usedSeconds && Math.min(usedSeconds / allowedSeconds, 1)}
        tone={demurrageSeconds ? 'error' : undefined}
        startCaption={t('used', formatSeconds(usedSeconds))}
        endCaption={t('allowed', formatSeconds(allowedSeconds))}
      />
    </>
  );
}
