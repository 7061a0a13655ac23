import type { PortCall } from '../../core/portCall';
import { isDeparture, type EventType, type SofRow } from './rows';

export type SequenceEvent = Pick<
  SofRow,
  'portCall' | 'type' | 'at' | 'originalId' | 'startEntryId'
>;

/** The usual order of each port call. */
const MILESTONES = {
  load: ['arrived', 'nor_tendered', 'berthed', 'loading_start', 'loading_end', 'sailed'],
  discharge: ['arrived', 'nor_tendered', 'berthed', 'discharge_start', 'discharge_end', 'sailed'],
} satisfies Record<PortCall, EventType[]>;

/** Notice of readiness has no rank, because it may be tendered before or after berthing. */
const RANKS: Partial<Record<EventType, number>> = {
  arrived: 0,
  berthed: 1,
  loading_start: 2,
  discharge_start: 2,
  loading_end: 3,
  discharge_end: 3,
  sailed: 4,
};

export function findOpenStoppage<Event extends SequenceEvent>(
  events: readonly Event[],
): Event | undefined {
  const endedIds = new Set(events.map((event) => event.startEntryId));
  return events.findLast(
    (event) => event.type === 'stoppage_start' && !endedIds.has(event.originalId),
  );
}

/** Returns the types that a new event can have. */
export function listEventTypes(portCall: PortCall, events: readonly SequenceEvent[]): EventType[] {
  const hasSailed = events.some((event) => event.type === 'sailed');
  return [
    ...MILESTONES[portCall].filter((type) => !(hasSailed && type === 'sailed')),
    'stoppage_start',
    ...(findOpenStoppage(events) ? (['stoppage_end'] as const) : []),
    'other',
  ];
}

/** Returns the types that are likely to follow `events`, the likeliest first. */
export function suggestEventTypes(
  portCall: PortCall,
  events: readonly SequenceEvent[],
): EventType[] {
  const milestones: EventType[] = MILESTONES[portCall];
  const recordedTypes = new Set(events.map((event) => event.type));
  const next = milestones[milestones.findLastIndex((type) => recordedTypes.has(type)) + 1];
  if (findOpenStoppage(events)) return ['stoppage_end', 'other'];
  if (!next) return ['other'];
  if (next === 'arrived' || next === 'sailed') return [next, 'other'];
  if (next === 'nor_tendered') return [next, 'berthed', 'other'];
  // Laytime depends on the notice, so it stays suggested until cargo work ends.
  const notice: EventType[] = recordedTypes.has('nor_tendered') ? [] : ['nor_tendered'];
  return [next, 'stoppage_start', ...notice, 'other'];
}

function mustPrecede(first: SequenceEvent, second: SequenceEvent): boolean {
  if (first.type === 'other' || second.type === 'other') return false;
  if (first.portCall !== second.portCall) return isDeparture(first);
  if (first.type === second.type) return false;
  if (first.type === 'arrived' || second.type === 'sailed') return true;
  if (first.type === 'stoppage_start') return second.startEntryId === first.originalId;
  return (RANKS[first.type] ?? Infinity) < (RANKS[second.type] ?? -Infinity);
}

export interface OrderConflict {
  /** Must come first, but has the later time. */
  first: SequenceEvent;
  second: SequenceEvent;
}

/** Returns an impossible order between `event` and one of `others`. */
export function findOrderConflict(
  event: SequenceEvent,
  others: readonly SequenceEvent[],
): OrderConflict | undefined {
  const events = [event, ...others];
  const isLater = (a: SequenceEvent, b: SequenceEvent): boolean =>
    Date.parse(a.at) > Date.parse(b.at);
  // A vessel that shifts berth is berthed again during cargo work.
  const isReberthing = (candidate: SequenceEvent): boolean =>
    candidate.type === 'berthed' &&
    events.some((other) => other.type === 'berthed' && isLater(candidate, other));
  const isConflict = ({ first, second }: OrderConflict): boolean =>
    mustPrecede(first, second) &&
    isLater(first, second) &&
    (second.type === 'sailed' || !isReberthing(first));

  return others
    .flatMap((other) => [
      { first: other, second: event },
      { first: event, second: other },
    ])
    .find(isConflict);
}
