import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isFailed, isUnsent } from '../../core/queue/entries';
import { useFormat } from '../../i18n/useFormat';
import { EmptyState, getVisibleData, ListGroup, PagedList, QueryFallback, Screen } from '../../ui';
import type { OperationsSection, SectionProps } from '../operations/section';
import { ReportRow } from '../reports';
import { EntryPad } from './EntryPad';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { useTally, useTallyEntries } from './queries';
import { getDefaultSelection, getPortTimeZone } from './selection';
import { DiscrepancyNotices } from './TallyWarnings';
import { TotalsCard } from './TotalsCard';
import { useRunningTally, type LoadedTally, type TallyRow } from './useRunningTally';

function TallySection(props: SectionProps): ReactNode {
  const query = useTally(props.voyage.id);
  const entriesQuery = useTallyEntries(props.voyage.id);
  const data = getVisibleData(query);
  if (data === undefined) {
    return (
      <Screen header={props.header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <TallyScreen
      {...props}
      loadedTally={{ data, dataUpdatedAt: query.dataUpdatedAt }}
      entriesQuery={entriesQuery}
      onRefresh={query.refetch}
    />
  );
}

interface TallyScreenProps extends SectionProps {
  loadedTally: LoadedTally;
  entriesQuery: ReturnType<typeof useTallyEntries>;
  onRefresh: () => Promise<unknown>;
}

function TallyScreen({
  voyage,
  header,
  failedEntryId,
  loadedTally,
  entriesQuery,
  onRefresh,
}: TallyScreenProps): ReactNode {
  const { t } = useTranslation('tally');
  const format = useFormat();
  const tally = useRunningTally(voyage.id, loadedTally, entriesQuery);
  const { rows } = tally;
  const [editedRow, setEditedRow] = useState(
    rows.find((row) => row.id === failedEntryId && isFailed(row.queued)),
  );
  const canOperate = voyage.allowedActions.includes('operate');
  const selection = getDefaultSelection(voyage, tally);
  const emptyReason = !selection ? 'noBookings' : canOperate ? 'operator' : 'reader';

  function getDayTitle({ at, direction }: TallyRow): string {
    const timeZone = getPortTimeZone(voyage, direction);
    return t('dayTitle', {
      day: format.day(at, timeZone, { showWeekday: true }),
      offset: format.utcOffset(at, timeZone),
    });
  }

  return (
    <Screen
      header={header}
      scroll={false}
      footer={
        canOperate &&
        selection && <EntryPad voyage={voyage} tally={tally} defaultSelection={selection} />
      }
    >
      <PagedList
        variant="row"
        query={{
          ...entriesQuery,
          data: entriesQuery.data || rows.length > 0 ? { pages: [{ items: rows }] } : undefined,
        }}
        onRefresh={onRefresh}
        keyExtractor={(row) => row.id}
        getSectionTitle={getDayTitle}
        renderItem={(row) => (
          <EntryRow
            voyage={voyage}
            tally={tally}
            row={row}
            onEdit={canOperate ? () => setEditedRow(row) : undefined}
          />
        )}
        header={
          tally.subtotals.length > 0 && (
            <>
              <DiscrepancyNotices tally={tally} />
              <TotalsCard tally={tally} />
              <ListGroup>
                <ReportRow
                  kind="tally"
                  recordId={voyage.id}
                  subject={voyage.vessel.name}
                  hasUnsentEntries={rows.some(({ queued }) => isUnsent(queued))}
                />
              </ListGroup>
            </>
          )
        }
        empty={
          <EmptyState
            icon={ListOrdered}
            title={t('empty.title')}
            message={t(`empty.${emptyReason}`)}
          />
        }
      />
      {editedRow && (
        <EntrySheet
          voyage={voyage}
          tally={tally}
          row={editedRow}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </Screen>
  );
}

function TallyPrefetch({ voyage }: Pick<SectionProps, 'voyage'>): null {
  useTally(voyage.id);
  useTallyEntries(voyage.id);
  return null;
}

export const tallySection: OperationsSection = { Content: TallySection, Prefetch: TallyPrefetch };
