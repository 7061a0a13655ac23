import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  EmptyState,
  getVisibleData,
  ListGroup,
  QueryView,
  Screen,
  SegmentedControl,
} from '../../ui';
import { useVoyageLaytime, VoyageLaytimeCards } from '../laytime';
import type { OperationsSection, SectionProps } from '../operations/section';
import { ReportRow } from '../reports';
import { EventSheet } from './EventSheet';
import { useSof } from './queries';
import { isFailed, isUnsent, type PortCall } from './rows';
import { SignOffCard } from './SignOffCard';
import { SofFooter } from './SofFooter';
import { SofTimeline } from './SofTimeline';
import type { EventTarget } from './useEventForm';
import { useStatements, type LoadedSof } from './useStatements';
import { OrderWarning } from './Warnings';

const PORT_CALLS: PortCall[] = ['load', 'discharge'];

function SofSection(props: SectionProps): ReactNode {
  const query = useSof(props.voyage.id);
  const data = getVisibleData(query);
  if (data === undefined) {
    return (
      <Screen header={props.header}>
        <QueryView query={query}>{() => null}</QueryView>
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
  const failedRow = [...load.rows, ...discharge.rows].find(
    (row) => row.id === failedEntryId && isFailed(row),
  );
  const isLoadPortDone = canOperate && load.signOff && load.departure;
  const [portCall, setPortCall] = useState<PortCall>(
    failedRow?.portCall ?? (discharge.rows.length > 0 || isLoadPortDone ? 'discharge' : 'load'),
  );
  const [target, setTarget] = useState<EventTarget | undefined>(
    failedRow && { type: failedRow.type, row: failedRow },
  );
  const statement = statements[portCall];
  const { port, rows, signOff } = statement;

  // A new event is appended, which on a long statement is below the visible area.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const unsentLastId = rows.slice(-1).find(isUnsent)?.id;
  useEffect(() => {
    if (!unsentLastId) return undefined;
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [unsentLastId]);

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      footer={canOperate && <SofFooter statement={statement} onAdd={setTarget} />}
    >
      <SegmentedControl
        options={PORT_CALLS.map((value) => ({ value, label: statements[value].port.name }))}
        value={portCall}
        onChange={setPortCall}
      />
      <QueryView query={query}>
        {() => (
          <>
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
            <SofTimeline
              rows={rows}
              timeZone={port.timeZone}
              onEdit={canOperate ? (row) => setTarget({ type: row.type, row }) : undefined}
            />
            {rows.length > 0 && (
              <ListGroup>
                <ReportRow
                  kind="sof"
                  recordId={voyage.id}
                  subject={voyage.vessel.name}
                  hasUnsentEntries={[...load.rows, ...discharge.rows].some(isUnsent)}
                />
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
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
