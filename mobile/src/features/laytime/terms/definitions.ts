import type { Schema } from '../../../core/api/types';
import type { StoppageReason } from '../../../core/portCall';

export type LaytimeTerms = Schema<'LaytimeTerms'>;
export type PortTerms = Schema<'PortLaytimeTerms'>;

export type ExceptedWindow = Schema<'ExceptedWindow'>;

export const DESPATCH_BASES = ['working_time_saved', 'all_time_saved'] as const;
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;
export const PRESETS = ['SHINC', 'SHEX', 'SSHEX', 'FHEX'] as const;

export type Preset = (typeof PRESETS)[number];
export type Weekday = (typeof WEEKDAYS)[number];

export const PRESET_WINDOWS = {
  SHINC: null,
  SHEX: { from: 'Sun 00:00', to: 'Mon 00:00' },
  SSHEX: { from: 'Sat 00:00', to: 'Mon 00:00' },
  FHEX: { from: 'Fri 00:00', to: 'Sat 00:00' },
} satisfies Record<Preset, ExceptedWindow | null>;

export function findPreset(window: ExceptedWindow | null | undefined): Preset | undefined {
  return PRESETS.find(
    (preset) =>
      PRESET_WINDOWS[preset]?.from === window?.from && PRESET_WINDOWS[preset]?.to === window?.to,
  );
}

/** Splits a value such as `Sat 12:00`. */
export function parseTimeOfWeek(value: string): { day: Weekday; time: string } {
  return { day: WEEKDAYS.find((day) => value.startsWith(day)) ?? 'Mon', time: value.slice(-5) };
}

/** Returns the percentages that count: those of `overrides`, or else the server's defaults. */
export function getStoppagePercentages(
  reason: StoppageReason,
  overrides: LaytimeTerms['stoppageOverrides'] = [],
): { laytimePct: number; demurragePct: number } {
  const override = overrides.find((item) => item.reason === reason);
  return {
    laytimePct: override?.laytimePct ?? (reason === 'idle' ? 100 : 0),
    demurragePct: override?.demurragePct ?? (reason === 'vessel_breakdown' ? 0 : 100),
  };
}
