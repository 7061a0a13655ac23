import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PORT_CALLS, type PortCall } from '../../core/portCall';
import { isFailed, isUnsent } from '../../core/queue/entries';
import {
  EmptyState,
  getVisibleData,
  ListGroup,
  QueryFallback,
  Screen,
  SegmentedControl,
} from '../../ui';
import { RetryNotice } from '../../ui/RetryNotice';
import { useVoyageLaytime, VoyageLaytimeCards } from '../laytime';
import type { OperationsSection, SectionProps } from '../operations/section';
import { ReportRow } from '../reports';
import { CompletionPrompt } from './CompletionPrompt';
import { EventSheet } from './EventSheet';
import { useSof } from './queries';
import { SignOffCard } from './SignOffCard';
import { SofFooter } from './SofFooter';
import { SofTimeline } from './SofTimeline';
import type { EventTarget } from './useEventForm';
import { useStatements, type LoadedSof } from './useStatements';
import { OrderWarning } from './Warnings';

function SofSection(props: SectionProps): ReactNode {
  const query = useSof(props.voyage.id);
  const data = getVisibleData(query);
  if (data === undefined) {
    return (
      <Screen header={props.header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <StatementScreen {...props} query={query} sof={{ data, dataUpdatedAt: query.dataUpdatedAt }} />
  );
}

interface StatementScreenProps extends SectionProps {
  query: ReturnType<typeof useSof>;
  sof: LoadedSof;
}

function StatementScreen({
  voyage,
  header,
  failedEntryId,
  query,
  sof,
}: StatementScreenProps): ReactNode {
  const { t } = useTranslation('sof');
  const statements = useStatements(voyage, sof);
  const { load, discharge } = statements;
  const canOperate = voyage.allowedActions.includes('operate');
  const allRows = [...load.rows, ...discharge.rows];
  const failedRow = allRows.find((row) => row.id === failedEntryId && isFailed(row.queued));
  const isLoadPortDone = canOperate && load.signOff && load.departure;
  const [portCall, setPortCall] = useState<PortCall>(
    failedRow?.portCall ?? (discharge.rows.length > 0 || isLoadPortDone ? 'discharge' : 'load'),
  );
  const [target, setTarget] = useState<EventTarget | undefined>(
    failedRow && { type: failedRow.type, row: failedRow },
  );
  const statement = statements[portCall];
  const { port, rows, signOff } = statement;

  const listHeader = (
    <>
      <SegmentedControl
        options={PORT_CALLS.map((value) => ({ value, label: statements[value].port.name }))}
        value={portCall}
        onChange={setPortCall}
      />
      {query.error && <RetryNotice reason="refreshFailed" onRetry={query.refetch} />}
      <VoyageLaytimeCards voyageId={voyage.id} portCall={portCall} />
      {signOff && <SignOffCard signOff={signOff} timeZone={port.timeZone} />}
      {canOperate && <OrderWarning statement={statement} />}
      {rows.length === 0 && (
        <EmptyState
          icon={ClipboardList}
          title={t('empty.title', { port: port.name })}
          message={t(canOperate ? 'empty.operator' : 'empty.reader')}
        />
      )}
    </>
  );
  const listFooter = rows.length > 0 && (
    <>
      <CompletionPrompt voyage={voyage} statement={statement} />
      <ListGroup>
        <ReportRow
          kind="sof"
          recordId={voyage.id}
          subject={voyage.vessel.name}
          hasUnsentEntries={allRows.some(({ queued }) => isUnsent(queued))}
        />
      </ListGroup>
    </>
  );
  return (
    <Screen
      header={header}
      scroll={false}
      footer={canOperate && <SofFooter statement={statement} onAdd={setTarget} />}
    >
      <SofTimeline
        rows={rows}
        timeZone={port.timeZone}
        header={listHeader}
        footer={listFooter}
        onEdit={canOperate ? (row) => setTarget({ type: row.type, row }) : undefined}
        onRefresh={query.refetch}
      />
      {target && (
        <EventSheet statement={statement} target={target} onClose={() => setTarget(undefined)} />
      )}
    </Screen>
  );
}

function SofPrefetch({ voyage }: Pick<SectionProps, 'voyage'>): null {
  useSof(voyage.id);
  useVoyageLaytime(voyage.id);
  return null;
}

export const sofSection: OperationsSection = { Content: SofSection, Prefetch: SofPrefetch };
