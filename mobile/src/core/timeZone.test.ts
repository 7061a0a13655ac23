import { convertToInstants, convertToWallClock } from './timeZone';

test.each([
  ['2027-01-11T11:30', 'Asia/Singapore', '2027-01-11T03:30:00.000Z'],
  ['2027-01-11T00:15', 'America/Sao_Paulo', '2027-01-11T03:15:00.000Z'],
  ['2027-01-11T12:00', 'Asia/Kathmandu', '2027-01-11T06:15:00.000Z'],
  ['2027-01-01T00:00', 'Pacific/Kiritimati', '2026-12-31T10:00:00.000Z'],
  ['2027-03-28T01:59', 'Europe/Amsterdam', '2027-03-28T00:59:00.000Z'],
  ['2027-03-28T03:00', 'Europe/Amsterdam', '2027-03-28T01:00:00.000Z'],
])('%s in %s converts to %s and back', (wallClock, timeZone, expected) => {
  expect(convertToInstants(wallClock, timeZone)).toEqual([expected]);
  expect(convertToWallClock(expected, timeZone)).toBe(wallClock);
});

test('a time in a daylight-saving gap has no instant', () => {
  expect(convertToInstants('2027-03-28T02:30', 'Europe/Amsterdam')).toEqual([]);
});

test('a time in a repeated hour has two instants', () => {
  expect(convertToInstants('2027-10-31T02:30', 'Europe/Amsterdam')).toEqual([
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ]);
});

test.each([
  ['America/Coyhaique', '2027-07-01T09:00'],
  ['America/Nuuk', '2027-07-01T11:00'],
  ['Asia/Kolkata', '2027-07-01T17:30'],
  ['Europe/Kyiv', '2027-07-01T15:00'],
  ['Pacific/Kanton', '2027-07-02T01:00'],
])('%s converts on a phone that lacks the zone', (timeZone, expected) => {
  const { DateTimeFormat } = Intl;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === timeZone) throw new RangeError('Invalid timezone name');
    return new DateTimeFormat(locale, options);
  });

  expect(convertToWallClock('2027-07-01T12:00:00Z', timeZone)).toBe(expected);
  spy.mockRestore();
});
