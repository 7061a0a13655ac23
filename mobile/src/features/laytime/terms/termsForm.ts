import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Formatter } from '../../../core/format/formatter';
import { STOPPAGE_REASONS } from '../../../core/portCall';
import { useFormat } from '../../../i18n/useFormat';
import { useFieldSchemas, useZodForm, type FieldSchemas } from '../../../ui/form';
import {
  DESPATCH_BASES,
  getStoppagePercentages,
  parseTimeOfWeek,
  PRESET_WINDOWS,
  type ExceptedWindow,
  type LaytimeTerms,
  type PortTerms,
} from './definitions';

const MAX_HOURS = 8760;
const MAX_DAILY_TONNES = 1_000_000;

export type TermsValues = z.input<ReturnType<typeof createTermsSchema>>;
export type TermsForm = UseFormReturn<TermsValues, unknown, LaytimeTerms>;
export type TermsControl = Control<TermsValues, unknown, LaytimeTerms>;

const timeOfWeekSchema = z.object({ day: z.string(), time: z.string() });
const windowSchema = z.object({
  isEnabled: z.boolean(),
  start: timeOfWeekSchema,
  end: timeOfWeekSchema,
});
type WindowValues = z.input<typeof windowSchema>;

export function buildWindow({ isEnabled, start, end }: WindowValues): ExceptedWindow | null {
  return isEnabled ? { from: `${start.day} ${start.time}`, to: `${end.day} ${end.time}` } : null;
}

export function getWindowValues(window: ExceptedWindow | null | undefined): WindowValues {
  const { from, to } = window ?? PRESET_WINDOWS.SHEX;
  return { isEnabled: Boolean(window), start: parseTimeOfWeek(from), end: parseTimeOfWeek(to) };
}

function createPortSchema(fields: FieldSchemas, emptyWindowMessage: string) {
  const hours = fields.number({ min: 0, max: MAX_HOURS, maxDecimals: 3 });
  const dailyTonnes = fields.tonnes({ min: 1, max: MAX_DAILY_TONNES });
  return z
    .object({
      allowance: z.discriminatedUnion('unit', [
        z.object({ unit: z.literal('rate'), value: dailyTonnes }),
        z.object({ unit: z.literal('hours'), value: hours }),
      ]),
      // The noon rule hides the turn time, so an invalid one must not block it.
      notice: z.discriminatedUnion('rule', [
        z.object({ rule: z.literal('turn_time'), hours: fields.optional(hours) }),
        z.object({ rule: z.literal('noon_rule'), hours: z.string().transform(() => null) }),
      ]),
      nextDayStart: z.string(),
      unlessSoonerCommenced: z.boolean(),
      unlessUsed: z.boolean(),
      window: windowSchema
        .transform(buildWindow)
        .refine((window) => !window || window.from !== window.to, {
          error: emptyWindowMessage,
          path: ['end', 'time'],
        }),
      holidays: z.array(z.string()),
    })
    .transform(({ allowance, notice, window, ...terms }): PortTerms => ({
      ...terms,
      [allowance.unit === 'rate' ? 'rateTPerDay' : 'allowedHours']: allowance.value,
      commencement: notice.rule,
      turnTimeHours: notice.hours ?? 0,
      exceptedWindow: window,
    }));
}

function createTermsSchema(fields: FieldSchemas, emptyWindowMessage: string) {
  const port = createPortSchema(fields, emptyWindowMessage);
  const percentage = fields.number({ min: 0, max: 100, maxDecimals: 2 });
  const stoppage = z.object({
    reason: z.enum(STOPPAGE_REASONS),
    laytimePct: percentage,
    demurragePct: percentage,
  });
  return z
    .object({
      demurragePerDay: fields.money({ min: 0 }),
      despatchPerDay: fields.optional(fields.money({ min: 0 })),
      despatchBasis: fields.choice(DESPATCH_BASES),
      isReversible: z.boolean(),
      load: port,
      discharge: port,
      stoppages: z.array(stoppage),
    })
    .transform(({ stoppages, despatchPerDay, ...terms }): LaytimeTerms => ({
      ...terms,
      despatchPerDay: despatchPerDay ?? '0.00',
      stoppageOverrides: stoppages.filter(({ reason, laytimePct, demurragePct }) => {
        const defaults = getStoppagePercentages(reason);
        return laytimePct !== defaults.laytimePct || demurragePct !== defaults.demurragePct;
      }),
    }));
}

function getPortValues(format: Formatter, terms: PortTerms = {}): TermsValues['load'] {
  return {
    allowance: {
      unit: typeof terms.allowedHours === 'number' ? 'hours' : 'rate',
      value: format.numberInput(terms.allowedHours ?? terms.rateTPerDay),
    },
    notice: {
      rule: terms.commencement ?? 'turn_time',
      hours: format.numberInput(terms.turnTimeHours ?? 0),
    },
    nextDayStart: terms.nextDayStart ?? '08:00',
    unlessSoonerCommenced: terms.unlessSoonerCommenced ?? false,
    unlessUsed: terms.unlessUsed ?? false,
    window: getWindowValues(terms.exceptedWindow),
    holidays: terms.holidays ?? [],
  };
}

export function useTermsForm(terms: LaytimeTerms | null): TermsForm {
  const { t } = useTranslation('laytime');
  const format = useFormat();
  const schema = createTermsSchema(useFieldSchemas(), t('form.emptyWindow'));
  return useZodForm(schema, {
    demurragePerDay: format.moneyInput(terms?.demurragePerDay),
    despatchPerDay: format.moneyInput(terms?.despatchPerDay),
    despatchBasis: terms?.despatchBasis ?? 'working_time_saved',
    isReversible: terms?.isReversible ?? false,
    load: getPortValues(format, terms?.load),
    discharge: getPortValues(format, terms?.discharge),
    stoppages: STOPPAGE_REASONS.map((reason) => {
      const { laytimePct, demurragePct } = getStoppagePercentages(reason, terms?.stoppageOverrides);
      return {
        reason,
        laytimePct: format.numberInput(laytimePct),
        demurragePct: format.numberInput(demurragePct),
      };
    }),
  });
}
