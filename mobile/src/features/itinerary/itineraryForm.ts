import type { z } from 'zod';

import type { Schema } from '../../core/api/types';
import { convertToCalendarDate } from '../../core/timeZone';
import type { FieldSchemas } from '../../ui/form';

const MAX_TERMINAL_LENGTH = 120;

type FieldName =
  'loadPort' | 'loadTerminal' | 'dischargePort' | 'dischargeTerminal' | 'laycanStart' | 'laycanEnd';

/** The ports, terminals and laycan of a voyage or a cargo order. */
export type Itinerary = Pick<
  Schema<'VoyageResponse'>,
  FieldName | 'loadPortDetails' | 'dischargePortDetails' | 'distanceNm'
>;
export type ItineraryValues = Record<FieldName, string>;

export function getToday(): string {
  return convertToCalendarDate(Date.now());
}

export function createItineraryShape(fields: FieldSchemas): {
  [Name in FieldName]: z.ZodType<Itinerary[Name], string>;
} {
  const terminal = fields.optional(fields.text(MAX_TERMINAL_LENGTH));
  return {
    loadPort: fields.selection(),
    loadTerminal: terminal,
    dischargePort: fields.selection(),
    dischargeTerminal: terminal,
    laycanStart: fields.date(),
    laycanEnd: fields.date(),
  };
}

/** A new record does not take a laycan that has passed from its `source`. */
export function getItineraryDefaults(
  source: Itinerary | undefined,
  isEditing: boolean,
): ItineraryValues {
  const laycan = source && (isEditing || source.laycanEnd >= getToday()) ? source : undefined;
  return {
    loadPort: source?.loadPort ?? '',
    loadTerminal: source?.loadTerminal ?? '',
    dischargePort: source?.dischargePort ?? '',
    dischargeTerminal: source?.dischargeTerminal ?? '',
    laycanStart: laycan?.laycanStart ?? '',
    laycanEnd: laycan?.laycanEnd ?? '',
  };
}
