import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { CapacityBar, Card, Divider, KeyValueRow, Row, Text } from '../../ui';
import type { Voyage } from './queries';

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
    </Card>
  );
}
