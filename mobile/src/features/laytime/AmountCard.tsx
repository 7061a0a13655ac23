import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { Card, Text } from '../../ui';

export function AmountCard({ laytime }: { laytime: Schema<'LaytimeResponse'> }): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'amount' });
  const format = useFormat();
  const { demurrageAmount, despatchAmount, currency, isFinal, sharePct } = laytime;
  const hasDemurrage = Number(demurrageAmount) > 0;
  const hasDespatch = Number(despatchAmount) > 0;
  const kind = hasDespatch && !hasDemurrage ? 'despatch' : 'demurrage';
  const notes = [
    (hasDemurrage || hasDespatch) && t(`${kind}Note`),
    hasDemurrage && hasDespatch && t('netted', { amount: format.money(despatchAmount, currency) }),
    sharePct < 100 &&
      t('share', { tonnes: format.tonnes(laytime.quantityT), percent: format.percent(sharePct) }),
  ].filter(Boolean);

  return (
    <Card variant="hero" gap="sm" label={t(isFinal ? kind : `${kind}SoFar`)}>
      <Text variant="display" tabular>
        {format.money(laytime[`${kind}Amount`], currency)}
      </Text>
      {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
      {!isFinal && (
        <Text variant="footnote">{t('asOf', { time: format.dateTime(laytime.calculatedAt) })}</Text>
      )}
    </Card>
  );
}
