import type { Schema } from '../src/core/api/types';

type Entry = Schema<'SofEntryResponse'>;

export const SIGN_OFF: Schema<'SofSignOffResponse'> = {
  signerName: 'Ravi Menon',
  signedAt: '2026-03-05T12:00:00Z',
  signature: [[0, 1, 2, 3, 4].map((index) => [index * 250, (index % 2) * 300])],
};

/** An entry at `time` (`HH:mm`) on 2 March in Santos. Its id defaults to its type. */
export function buildSofEntry(
  type: Entry['type'],
  time: string,
  overrides: Partial<Entry> = {},
): Entry {
  const id = overrides.id ?? type;
  return {
    id,
    voyageId: 'voyage-1',
    portCall: 'load',
    type,
    at: new Date(`2026-03-02T${time}:00-03:00`).toISOString(),
    remark: '',
    reason: type === 'stoppage_start' ? 'weather' : null,
    startEntryId: type === 'stoppage_end' ? 'stoppage_start' : null,
    originalId: id,
    replacesId: null,
    isReplaced: false,
    isVoid: false,
    signedOff: false,
    isCorrection: false,
    ...overrides,
  };
}

export function buildSof(
  entries: Entry[] = [],
  { isSignedOff = false, unpaidBookingReferences = [] as string[] } = {},
): Schema<'SofResponse'> {
  return {
    load: {
      entries: entries
        .filter((entry) => entry.portCall === 'load')
        .map((entry) => ({ ...entry, signedOff: isSignedOff })),
      signOff: isSignedOff ? SIGN_OFF : null,
    },
    discharge: {
      entries: entries.filter((entry) => entry.portCall === 'discharge'),
      signOff: null,
    },
    unpaidBookingReferences,
  };
}
