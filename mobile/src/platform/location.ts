export interface LocationFix {
  lat: number;
  lon: number;
  speedKn: number | null;
  courseDeg: number | null;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export const REPORT_INTERVAL_MS = 15 * 60 * 1000;

/** `unsupported` is a build without background location, such as Expo Go. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface BackgroundLocation {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's prompts. */
  requestPermission(): Promise<LocationPermission>;
  /** Sets the receiver of fixes. Call it at start-up: the system can start the app without a UI. */
  setFixHandler(handler: (fix: LocationFix) => Promise<void>): void;
  /** Android shows `notice` for as long as updates run. Fixes can arrive every second. */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
}
