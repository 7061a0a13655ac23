import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../i18n/useFormat';
import { useFieldSchemas, useZodForm } from '../../ui/form';
import { sumTonnes, type Stowage, type StowageLine } from './plan';

/** Tonnes by hold id, then by booking id. */
type Grid<Value> = Record<string, Record<string, Value>>;
export type StowageValues = { tonnes: Grid<string> };

interface StowageForm {
  form: UseFormReturn<StowageValues, unknown, { lines: StowageLine[] }>;
  /** Returns the lines of the fields that are valid so far. */
  parseLines(grid: Grid<string>): StowageLine[];
  /** Replaces every field's value, as an unsaved change. */
  setLines(lines: readonly StowageLine[]): void;
}

function convertToLines<Value>(
  grid: Grid<Value>,
  getTonnes: (value: Value) => number | null | undefined,
): StowageLine[] {
  return Object.entries(grid).flatMap(([holdId, values]) =>
    Object.entries(values).flatMap(([bookingId, value]) => {
      const tonnes = getTonnes(value);
      return tonnes ? [{ holdId, bookingId, tonnes }] : [];
    }),
  );
}

export function useStowageForm({ holds, bookings, lines: savedLines }: Stowage): StowageForm {
  const { t } = useTranslation('stowage');
  const format = useFormat();
  const fields = useFieldSchemas();
  const tonnesSchema = fields.optional(fields.tonnes({ min: 0 }));

  const schema = z
    .object({ tonnes: z.record(z.string(), z.record(z.string(), tonnesSchema)) })
    .transform(({ tonnes: grid }, context) => {
      const lines = convertToLines(grid, (tonnes) => tonnes);
      for (const { id, number, capacityT } of holds) {
        const holdLines = lines.filter(({ holdId }) => holdId === id);
        if (sumTonnes(holdLines.map(({ tonnes }) => tonnes)) <= capacityT) continue;
        const message = t('form.overCapacity', { number, capacity: format.tonnes(capacityT) });
        for (const { bookingId } of holdLines) {
          context.addIssue({ code: 'custom', path: ['tonnes', id, bookingId], message });
        }
      }
      return { lines };
    });

  function buildValues(lines: readonly StowageLine[]): StowageValues {
    const buildRow = (holdId: string): Record<string, string> =>
      Object.fromEntries(
        bookings.map(({ id }) => {
          const line = lines.find((item) => item.holdId === holdId && item.bookingId === id);
          return [id, format.numberInput(line?.tonnes)];
        }),
      );
    return { tonnes: Object.fromEntries(holds.map(({ id }) => [id, buildRow(id)])) };
  }

  const form = useZodForm(schema, buildValues(savedLines));
  // A hold's limit spans several fields, so an edit of one can clear the errors of the others.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => {
          if (form.getFieldState('tonnes').invalid) void form.trigger();
        },
      }),
    [form],
  );
  return {
    form,
    parseLines: (grid) => convertToLines(grid, (text) => tonnesSchema.safeParse(text).data),
    setLines: (lines) => form.reset(buildValues(lines), { keepDefaultValues: true }),
  };
}
