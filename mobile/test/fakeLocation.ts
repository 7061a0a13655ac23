import type { LocationPermission } from '../src/platform/location';

/** `answer` is the result of the system's prompt. */
export function createFakeLocation(
  permission: LocationPermission = 'undetermined',
  answer: LocationPermission = 'granted',
) {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => (permission = answer)),
    setFixHandler: jest.fn(),
    startUpdates: jest.fn(async () => {}),
    stopUpdates: jest.fn(async () => {}),
  };
}
