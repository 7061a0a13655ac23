/** Drives the real adapter and reporter with the task payloads that expo-location documents. */
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createFakeAdapters } from '../../../../test/fakeAdapters';
import { createErrorResponse, fakeApi, NETWORK_FAILURE } from '../../../../test/fakeApi';
import { acceptEntries } from '../../../../test/queuedEntries';
import { buildSession } from '../../../../test/sessionFactories';
import { getEntryQueue } from '../../../core/queue/entryQueue';
import { backgroundLocation } from '../../../platform/native/backgroundLocation';
import { saveSession } from '../../session/storedSession';
import { reportFix, startReporting } from './reporter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ActivityType: { OtherNavigation: 4 },
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

const DEVICE_URL = '/api/v1/voyages/voyage-1/reporting-device';
const ENTRIES_URL = '/api/v1/voyages/voyage-1/entries';
const START_TIME = Date.parse('2027-01-10T12:00:00Z');

function buildSharingSession(userOverrides = {}) {
  const session = buildSession();
  const user = { ...session.account.user, isSharingLocation: true, ...userOverrides };
  return { ...session, account: { ...session.account, user } };
}

function buildLocation(minutes: number, coords = {}) {
  const timestamp = START_TIME + minutes * 60_000;
  return {
    timestamp,
    coords: { latitude: 15, longitude: -22, speed: 6.379, heading: 26, ...coords },
  };
}

async function startTask() {
  jest.clearAllMocks();
  const adapters = createFakeAdapters({ location: backgroundLocation });
  await saveSession(adapters, buildSharingSession());
  fakeApi.on('get', DEVICE_URL, { isThisDevice: true, reporterName: 'Ana' });
  fakeApi.on('post', ENTRIES_URL, NETWORK_FAILURE);
  backgroundLocation.setFixHandler((fix) => reportFix(adapters, fix));
  await startReporting(adapters, {
    userId: 'user-1',
    organizationId: 'org-1',
    voyageId: 'voyage-1',
    vesselName: 'Selat Dawn',
    deviceId: 'device-1',
    lastReportTime: 0,
  });
  const runTask = jest.mocked(defineTask).mock.calls[0][1] as (body: object) => Promise<void>;
  return {
    adapters,
    runTask,
    deliver: (...locations: object[]) => runTask({ data: { locations }, error: null }),
    getItems: () =>
      getEntryQueue(adapters.storage, 'user-1')
        .getEntries()
        .map(({ item }) => item),
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('updates neither pause nor run without a notice', async () => {
    await startTask();

    expect(jest.mocked(Location.startLocationUpdatesAsync).mock.calls[0][1]).toMatchObject({
      timeInterval: 900_000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Reporting the position of Selat Dawn' },
    });
  });

  test('sends the newest location of a batch, in knots', async () => {
    const { deliver } = await startTask();
    fakeApi.on('post', ENTRIES_URL, acceptEntries);

    await deliver(buildLocation(-5, { latitude: 14 }), buildLocation(0));

    expect(fakeApi.getRequests('post', ENTRIES_URL)[0].body).toMatchObject({
      items: [{ lat: 15, speedKn: expect.closeTo(12.4), courseDeg: 26, source: 'device' }],
    });
  });

  test('stores a missing course as null', async () => {
    const { deliver, getItems } = await startTask();
    const missingValue = platform === 'ios' ? -1 : 0;

    await deliver(buildLocation(0, { speed: missingValue, heading: missingValue }));

    expect(getItems()).toMatchObject([{ courseDeg: null, speedKn: platform === 'ios' ? null : 0 }]);
  });
});

test('continuous fixes without a connection queue one report per interval', async () => {
  const { deliver, getItems } = await startTask();
  fakeApi.on('get', DEVICE_URL, NETWORK_FAILURE);

  await Promise.all([0, 0.02, 5, 14.9, 20, 30].map((minutes) => deliver(buildLocation(minutes))));

  expect(getItems()).toHaveLength(3);
});

test('a missing fix on iOS does not end reporting', async () => {
  const { runTask } = await startTask();

  await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain error 0' } });

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  ['the server names another device', () => fakeApi.on('get', DEVICE_URL, { isThisDevice: false })],
  [
    'the role is lost',
    () => fakeApi.on('get', DEVICE_URL, createErrorResponse(403, 'forbidden', 'No')),
  ],
  [
    'sharing is off',
    (adapters) => saveSession(adapters, buildSharingSession({ isSharingLocation: false })),
  ],
  [
    'another user signs in',
    (adapters) => saveSession(adapters, buildSharingSession({ id: 'user-2' })),
  ],
  ['the user signs out', (adapters) => saveSession(adapters, null)],
])('stops without reporting when %s', async (_name, endCondition) => {
  const { adapters, deliver, getItems } = await startTask();
  await endCondition(adapters);

  await deliver(buildLocation(0));

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(getItems()).toEqual([]);
});
