import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import type { EventType } from './rows';
import { findOpenStoppage, findOrderConflict, type SequenceEvent } from './sequence';
import type { EventForm, EventTarget } from './useEventForm';
import { useEventLabels } from './useEventLabels';
import type { Statement } from './useStatements';

const FUTURE_TOLERANCE_MS = 10 * 60_000;
const REPEATABLE_TYPES: EventType[] = [
  'nor_tendered',
  'berthed',
  'stoppage_start',
  'stoppage_end',
  'other',
];

function listRelatedEvents({ portCall, events, departure }: Statement): SequenceEvent[] {
  return portCall === 'discharge' && departure ? [departure, ...events] : events;
}

export function OrderWarning({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('sof');
  const { describeConflict } = useEventLabels();
  const events = listRelatedEvents(statement);
  const conflict = events
    .filter((event) => event.type !== 'other')
    .map((event) => findOrderConflict(event, events))
    .find(Boolean);
  if (!conflict) return null;
  return (
    <Notice tone="warning" lead={t('warnings.checkTimes')} message={describeConflict(conflict)} />
  );
}

export function UnpaidBookingsWarning({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('sof');
  const references = statement.unpaidBookingReferences;
  if (references.length === 0) return null;
  return (
    <Notice
      tone="warning"
      lead={t('warnings.unpaidLead', { count: references.length })}
      message={t('warnings.unpaid', {
        count: references.length,
        references: references.join(', '),
      })}
    />
  );
}

interface EventWarningsProps {
  statement: Statement;
  target: EventTarget;
  control: EventForm['control'];
}

/** Warnings about the event in the form. None of them blocks saving. */
export function EventWarnings({
  statement,
  target: { row },
  control,
}: EventWarningsProps): ReactNode {
  const { t } = useTranslation('sof');
  const { describeConflict } = useEventLabels();
  const [openedAt] = useState(Date.now);
  const [typeValue, at] = useWatch({ control, name: ['type', 'at'] });
  const type = typeValue as EventType;
  const { portCall, events } = statement;

  const startEntryId = row?.startEntryId ?? findOpenStoppage(events)?.originalId ?? null;
  const conflict = findOrderConflict(
    {
      portCall,
      type,
      at,
      originalId: row?.originalId ?? '',
      startEntryId: type === 'stoppage_end' ? startEntryId : null,
    },
    listRelatedEvents(statement).filter((event) => event.originalId !== row?.originalId),
  );
  const isDuplicate =
    !row && !REPEATABLE_TYPES.includes(type) && events.some((event) => event.type === type);
  const messages = [
    conflict && describeConflict(conflict),
    isDuplicate && t('warnings.duplicate', { type: t(`types.${type}`) }),
    Date.parse(at) > openedAt + FUTURE_TOLERANCE_MS && t('warnings.future'),
  ].filter(Boolean);

  return (
    <>
      {messages.length > 0 && <Notice tone="warning" message={messages.join(' ')} />}
      {!row && type === 'loading_start' && <UnpaidBookingsWarning statement={statement} />}
    </>
  );
}
