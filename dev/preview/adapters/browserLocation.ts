import type { BackgroundLocation } from '../../../mobile/src/platform/location';

/** A browser has no background location, so the app offers manual entry as it does in Expo Go. */
export const browserLocation: BackgroundLocation = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  setFixHandler() {},
  async startUpdates() {},
  async stopUpdates() {},
};
