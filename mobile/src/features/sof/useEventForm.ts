import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { STOPPAGE_REASONS } from '../../core/portCall';
import { isFailed } from '../../core/queue/entries';
import { useFieldSchemas, useZodForm } from '../../ui/form';
import type { EventType, SofRow } from './rows';
import { listEventTypes } from './sequence';
import type { Statement } from './useStatements';

/** What the event sheet opens for: a new event of `type`, or the existing `row`. */
export interface EventTarget {
  type: EventType;
  row?: SofRow;
  canChooseType?: boolean;
}

export type EventValues = Pick<SofRow, 'type' | 'at' | 'reason'> & { remark: string | null };
export type EventForm = UseFormReturn<Record<keyof EventValues, string>, unknown, EventValues>;

export function useEventForm(statement: Statement, { type, row }: EventTarget): EventForm {
  const { t } = useTranslation('sof');
  const fields = useFieldSchemas();
  const isCorrection = statement.signOff !== null;
  const schema = z
    .object({
      type: fields.choice([type, ...listEventTypes(statement.portCall, statement.events)]),
      at: fields.instant(),
      reason: fields.optional(fields.choice(STOPPAGE_REASONS)),
      remark: fields.optional(fields.text()),
    })
    .refine((values) => values.type !== 'stoppage_start' || values.reason, {
      path: ['reason'],
      message: t('form.reasonRequired'),
    })
    .refine((values) => values.remark || !(isCorrection || values.type === 'other'), {
      path: ['remark'],
      message: t(isCorrection ? 'form.correctionRemarkRequired' : 'form.remarkRequired'),
    });

  // A correction's remark explains the change, so it starts empty.
  const keepsRemark = row !== undefined && (!isCorrection || isFailed(row.queued));
  return useZodForm(schema, {
    type,
    at: row?.at ?? getCurrentMinute(),
    reason: row?.reason ?? '',
    remark: keepsRemark ? row.remark : '',
  });
}

function getCurrentMinute(): string {
  return `${new Date().toISOString().slice(0, 16)}:00Z`;
}
