import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ProgressBar, Row, Stack, Text } from '../../ui';
import type { TrackedVoyage, Tracking } from './queries';

interface EtaSummaryProps {
  port: TrackedVoyage['dischargePortDetails'];
  etaAt: Tracking['etaAt'];
  progress: Tracking['progress'];
}

export function EtaSummary({ port, etaAt, progress }: EtaSummaryProps): ReactNode {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  return (
    <>
      <Stack gap="none">
        <Text variant="label">{t('eta', { port: port.name })}</Text>
        <Row justify="space-between" wrap>
          <Text variant="price">{etaAt ? format.dateTime(etaAt, port.timeZone) : t('noEta')}</Text>
          {etaAt && (
            <Text variant="caption">
              {t('portTime', { offset: format.utcOffset(etaAt, port.timeZone) })}
            </Text>
          )}
        </Row>
      </Stack>
      {progress !== null && <ProgressBar fraction={progress} label={t('progress')} tone="brand" />}
    </>
  );
}
