import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schema } from '../../core/api/types';
import { useFieldSchemas, useZodForm } from '../../ui/form';
import { isFailed, type EventType, type SofRow } from './rows';
import { listEventTypes } from './sequence';
import type { Statement } from './useStatements';

export const STOPPAGE_REASONS = [
  'weather',
  'shifting',
  'idle',
  'strike',
  'vessel_breakdown',
] as const satisfies Schema<'StoppageReason'>[];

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
  const keepsRemark = row !== undefined && (!isCorrection || isFailed(row));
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
