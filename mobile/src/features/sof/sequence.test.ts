import { buildSofEntry } from '../../../test/sofFactories';
import type { EventType } from './rows';
import { findOrderConflict, suggestEventTypes } from './sequence';

test.each<[EventType[], EventType]>([
  [[], 'arrived'],
  [['arrived'], 'nor_tendered'],
  [['arrived', 'berthed'], 'loading_start'],
  [['loading_start', 'stoppage_start'], 'stoppage_end'],
  [['loading_start', 'stoppage_start', 'stoppage_end'], 'loading_end'],
  [['loading_end'], 'sailed'],
  [['sailed'], 'other'],
])('after %j the likeliest event is %s', (types, expectedType) => {
  const events = types.map((type) => buildSofEntry(type, '08:00'));

  expect(suggestEventTypes('load', events)[0]).toBe(expectedType);
});

test('keeps suggesting a missing notice of readiness', () => {
  expect(suggestEventTypes('discharge', [buildSofEntry('berthed', '08:00')])).toContain(
    'nor_tendered',
  );
});

test.each<[EventType, EventType, boolean]>([
  ['nor_tendered', 'arrived', true],
  ['loading_end', 'loading_start', true],
  ['sailed', 'loading_end', true],
  ['stoppage_end', 'stoppage_start', true],
  ['berthed', 'nor_tendered', false],
  ['arrived', 'berthed', false],
  ['sailed', 'other', false],
])('%s before %s is a conflict: %s', (earlierType, laterType, isConflict) => {
  const conflict = findOrderConflict(buildSofEntry(earlierType, '08:00'), [
    buildSofEntry(laterType, '09:00'),
  ]);

  expect(conflict !== undefined).toBe(isConflict);
});

test('events in the same minute are no conflict', () => {
  expect(
    findOrderConflict(buildSofEntry('berthed', '08:00'), [buildSofEntry('arrived', '08:00')]),
  ).toBeUndefined();
});

test('berthing again during cargo work is no conflict', () => {
  const events = [buildSofEntry('berthed', '07:00'), buildSofEntry('loading_start', '08:00')];

  expect(findOrderConflict(buildSofEntry('berthed', '12:00'), events)).toBeUndefined();
});

test('arriving at the discharge port before the departure is a conflict', () => {
  const arrival = buildSofEntry('arrived', '08:00', { portCall: 'discharge' });

  expect(findOrderConflict(arrival, [buildSofEntry('sailed', '09:00')])?.second).toBe(arrival);
});
