import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PORT_CALLS } from '../../../core/portCall';
import { useFormat } from '../../../i18n/useFormat';
import { Card, KeyValueRow, Stack, Text } from '../../../ui';
import { useExactDuration } from '../useExactDuration';
import {
  findPreset,
  getStoppagePercentages,
  parseTimeOfWeek,
  type LaytimeTerms,
  type PortTerms,
} from './definitions';

function PortTermsRow({ label, terms }: { label: string; terms: PortTerms }): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'terms' });
  const format = useFormat();
  const formatDuration = useExactDuration();
  const { exceptedWindow: window, holidays = [], rateTPerDay, turnTimeHours } = terms;
  const hasExceptions = Boolean(window) || holidays.length > 0;
  const preset = hasExceptions && !window ? undefined : findPreset(window);
  const allowance = rateTPerDay
    ? t('perDay', { value: format.tonnes(rateTPerDay) })
    : t('hours', { hours: format.number(terms.allowedHours ?? 0) });

  function formatTimeOfWeek(value: string): string {
    const { day, time } = parseTimeOfWeek(value);
    return `${t(`weekdays.${day}`)} ${time}`;
  }

  function describeCommencement(): string {
    if (terms.commencement === 'noon_rule') {
      return t('startsByNoonRule', { time: terms.nextDayStart });
    }
    return turnTimeHours
      ? t('startsAfterNor', { duration: formatDuration(turnTimeHours * 3600) })
      : t('startsAtNor');
  }

  const details = [
    describeCommencement(),
    terms.unlessSoonerCommenced && t('unlessSoonerCommenced'),
    window &&
      t('window', { start: formatTimeOfWeek(window.from), end: formatTimeOfWeek(window.to) }),
    holidays.length > 0 &&
      t('holidays', { dates: holidays.map((date) => format.date(date)).join(', ') }),
    hasExceptions && terms.unlessUsed && t('unlessUsed'),
  ];
  return (
    <Stack gap="none">
      <KeyValueRow label={label} value={preset ? `${allowance} · ${preset}` : allowance} />
      <Text variant="footnote">{details.filter(Boolean).join(' · ')}</Text>
    </Stack>
  );
}

interface LaytimeTermsCardProps {
  /** Without terms, nothing is rendered. */
  terms: LaytimeTerms | null | undefined;
  currency: string;
  children?: ReactNode;
}

export function LaytimeTermsCard({ terms, currency, children }: LaytimeTermsCardProps): ReactNode {
  const { t } = useTranslation('laytime');
  const format = useFormat();
  if (!terms) return null;
  const { despatchPerDay = '0', despatchBasis = 'working_time_saved', stoppageOverrides } = terms;
  const formatDailyAmount = (amount: string) =>
    t('terms.perDay', { value: format.money(amount, currency) });

  return (
    <Card label={t('terms.title')}>
      {PORT_CALLS.map((portCall) => (
        <PortTermsRow key={portCall} label={t(`terms.${portCall}`)} terms={terms[portCall]} />
      ))}
      <KeyValueRow label={t('terms.demurrage')} value={formatDailyAmount(terms.demurragePerDay)} />
      {Number(despatchPerDay) > 0 && (
        <Stack gap="none">
          <KeyValueRow label={t('terms.despatch')} value={formatDailyAmount(despatchPerDay)} />
          <Text variant="footnote">{t(`terms.bases.${despatchBasis}`)}</Text>
        </Stack>
      )}
      {terms.isReversible && <Text variant="footnote">{t('terms.reversible')}</Text>}
      {stoppageOverrides?.map(({ reason }) => {
        const { laytimePct, demurragePct } = getStoppagePercentages(reason, stoppageOverrides);
        return (
          <Text key={reason} variant="footnote">
            {t('terms.override', {
              reason: t(`form.reasons.${reason}`),
              laytime: format.percent(laytimePct),
              demurrage: format.percent(demurragePct),
            })}
          </Text>
        );
      })}
      {children}
    </Card>
  );
}
