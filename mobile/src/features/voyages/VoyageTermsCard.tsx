import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { CapacityBar, Card, Divider, KeyValueRow, Row, Text } from '../../ui';
import type { Voyage } from './queries';

interface LaytimeRowsProps {
  terms: Schema<'LaytimeTerms'>;
  currency: Voyage['currency'];
}

function LaytimeRows({ terms, currency }: LaytimeRowsProps): ReactNode {
  const { t } = useTranslation('voyages', { keyPrefix: 'terms' });
  const format = useFormat();
  const formatAllowance = ({ rateTPerDay, allowedHours }: Schema<'PortLaytimeTerms'>) =>
    rateTPerDay
      ? t('perDay', { value: format.tonnes(rateTPerDay) })
      : format.duration(allowedHours ?? 0);
  const formatDailyAmount = (amount: string) =>
    t('perDay', { value: format.money(amount, currency) });
  return (
    <>
      <KeyValueRow label={t('loading')} value={formatAllowance(terms.load)} />
      <KeyValueRow label={t('discharge')} value={formatAllowance(terms.discharge)} />
      <KeyValueRow label={t('demurrage')} value={formatDailyAmount(terms.demurragePerDay)} />
      {terms.despatchPerDay && Number(terms.despatchPerDay) > 0 ? (
        <KeyValueRow label={t('despatch')} value={formatDailyAmount(terms.despatchPerDay)} />
      ) : null}
    </>
  );
}

/** What the carrier offers. A booking keeps the terms under which it was requested. */
export function VoyageTermsCard({ voyage }: { voyage: Voyage }): ReactNode {
  const { t } = useTranslation('voyages');
  const format = useFormat();
  return (
    <Card label={t('terms.title')}>
      <Row align="baseline" wrap>
        <Text variant="pageTitle" tabular>
          {format.money(voyage.ratePerT, voyage.currency)}
        </Text>
        <Text variant="caption">{t('terms.perTonne')}</Text>
      </Row>
      <CapacityBar
        label={t('terms.capacityBooked')}
        segments={[{ fraction: voyage.bookedT / voyage.capacityT }]}
        startCaption={t('booked', { tonnes: format.tonnes(voyage.bookedT) })}
        endCaption={t('free', { tonnes: format.tonnes(voyage.freeT) })}
      />
      <Divider />
      <KeyValueRow label={t('terms.deposit')} value={format.percent(voyage.depositPct)} />
      {voyage.laytimeTerms && (
        <LaytimeRows terms={voyage.laytimeTerms} currency={voyage.currency} />
      )}
    </Card>
  );
}
