import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { Card, Divider, KeyValueRow, Notice } from '../../ui';
import { BalanceBar } from './BalanceBar';
import { PeriodList } from './PeriodList';
import { useEventNames } from './useEventNames';
import { useExactDuration } from './useExactDuration';

type PortCall = Schema<'LaytimePortCallResponse'>;

function StatusNotice({ call }: { call: PortCall }): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'portCall' });
  const formatEvents = useEventNames();
  if (call.status === 'too_long') {
    return <Notice tone="warning" lead={t('tooLongLead')} message={t('tooLong')} />;
  }
  if (call.missingEvents.length > 0) {
    return (
      <Notice
        tone="warning"
        lead={t('missingLead', { events: formatEvents(call.missingEvents) })}
        message={t(call.status === 'incomplete' ? 'incomplete' : 'missing')}
      />
    );
  }
  return !call.commencesAt && <Notice message={t('waiting', { port: call.port.name })} />;
}

export function PortCallDetails({
  call,
  isReversible,
}: {
  call: PortCall;
  isReversible: boolean;
}): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'portCall' });
  const format = useFormat();
  const formatDuration = useExactDuration();
  const { balance, port, commencesAt } = call;
  const renderRow = (label: string, seconds: number) => (
    <KeyValueRow label={label} value={formatDuration(seconds)} />
  );
  return (
    <>
      <Card>
        <BalanceBar call={call} isReversible={isReversible} />
        <Divider />
        {commencesAt && (
          <KeyValueRow label={t('starts')} value={format.dateTime(commencesAt, port.timeZone)} />
        )}
        {renderRow(t('allowed'), balance.allowedSeconds)}
        {renderRow(t('used'), balance.usedSeconds)}
        {isReversible && renderRow(t('usedHere', { port: port.name }), call.usedSeconds)}
        {balance.demurrageSeconds > 0
          ? renderRow(t('onDemurrage'), balance.demurrageSeconds)
          : renderRow(t('left'), balance.remainingSeconds)}
        {balance.despatchSeconds > balance.remainingSeconds &&
          renderRow(t('saved'), balance.despatchSeconds)}
      </Card>
      <StatusNotice call={call} />
      <PeriodList call={call} />
    </>
  );
}
