import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { backgroundLocation } from './backgroundLocation';

jest.mock('expo-location', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('./reportError', () => ({ reportError: jest.fn() }));

function buildLocation(timestamp: number, coords = {}) {
  return { timestamp, coords: { latitude: 1, longitude: 103, speed: 5, heading: 90, ...coords } };
}

async function deliverLocations(locations: object[]) {
  const handler = jest.fn().mockResolvedValue(undefined);
  backgroundLocation.setFixHandler(handler);
  await jest.mocked(defineTask).mock.lastCall[1]({ data: { locations }, error: null });
  return handler.mock.calls.flat();
}

test('reports only the newest location of a batch, in knots', async () => {
  expect(await deliverLocations([buildLocation(2), buildLocation(1)])).toEqual([
    { lat: 1, lon: 103, speedKn: expect.closeTo(9.72), courseDeg: 90, timestamp: 2 },
  ]);
});

test("reports the platform's value for a missing course as null", async () => {
  const heading = Platform.OS === 'ios' ? -1 : 0;

  expect(await deliverLocations([buildLocation(1, { heading })])).toMatchObject([
    { courseDeg: null },
  ]);
});
