import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import {
  REPORT_INTERVAL_MS,
  type BackgroundLocation,
  type LocationFix,
  type LocationPermission,
} from '../location';
import { isExpoGo } from './expoGo';
import { reportError } from './reportError';

const TASK_NAME = 'voyage-position';
const KNOTS_PER_METRE_PER_SECOND = 3600 / 1852;
/** kCLErrorLocationUnknown: iOS has no fix yet and keeps trying. */
const IOS_NO_FIX_ERROR_CODE = 0;

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { latitude, longitude, speed, heading } = coords;
  // iOS reports a missing value as negative, and Android as 0.
  const hasSpeed = speed !== null && speed >= 0;
  const hasCourse = heading !== null && (Platform.OS === 'android' ? heading > 0 : heading >= 0);
  return {
    lat: latitude,
    lon: longitude,
    speedKn: hasSpeed ? speed * KNOTS_PER_METRE_PER_SECOND : null,
    courseDeg: hasCourse ? heading : null,
    timestamp,
  };
}

function convertPermission({
  granted,
  canAskAgain,
}: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/**
 * Updates that the user starts in the foreground continue in the background with the
 * "while in use" permission: as a foreground service on Android, with the indicator on iOS.
 */
export const backgroundLocation: BackgroundLocation = {
  async getPermission() {
    if (isExpoGo) return 'unsupported';
    return convertPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    if (isExpoGo) return 'unsupported';
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    // "Always" is optional. It lets iOS relaunch the app after terminating it.
    if (Platform.OS === 'ios') await Location.requestBackgroundPermissionsAsync();
    return 'granted';
  },

  setFixHandler(handler) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) {
        if (error.code !== IOS_NO_FIX_ERROR_CODE) reportError(new Error(error.message));
        return;
      }
      const newestLocation = [...data.locations].sort((a, b) => b.timestamp - a.timestamp)[0];
      if (newestLocation) await handler(convertToFix(newestLocation)).catch(reportError);
    });
  },

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      // Lower accuracies rely on Wi-Fi and cell towers, which do not exist at sea.
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      // Android only.
      timeInterval: REPORT_INTERVAL_MS,
      // iOS delivers fixes continuously, and this batches them in the background.
      deferredUpdatesInterval: Platform.OS === 'ios' ? REPORT_INTERVAL_MS : 0,
      // iOS would pause at anchor and not resume in the background.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopUpdates() {
    if (!isExpoGo && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
