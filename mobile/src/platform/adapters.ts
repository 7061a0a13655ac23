import type { ComponentType } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';

import type { EnumerableStorage, KeyValueStorage } from '../core/storage';
import type { Biometrics, Passkeys } from './authentication';
import type { CheckoutViewProps } from './checkout';
import type { Files } from './files';
import type { HtmlViewProps } from './htmlView';
import type { BackgroundLocation } from './location';
import type { MapSurfaceProps } from './map';
import type { LocalNotifications } from './localNotifications';
import type { SignaturePadProps } from './signature';

export type { EnumerableStorage, KeyValueStorage };

/** Calls `listener` on each change and returns the function that unsubscribes it. */
export type SubscribeToFlag = (listener: (value: boolean) => void) => () => void;

export interface Device {
  /** The model, such as "Pixel 9". Null if it is unknown. */
  name: string | null;
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** Opens the system's page of this app's permissions. */
  openSettings(): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playError(): void;
}

/** Values are zone-free: `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  onPick: (value: string) => void;
  onCancel: () => void;
}

/** Device capabilities. Each entry point passes its own implementations to `<App>`. */
export interface PlatformAdapters {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  /** The prefixes of the URLs that open the app. */
  linkPrefixes: string[];
  /** The text input to use inside a bottom sheet. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: (input?: TextInput | null) => void }>;
  /** Open while it is mounted. */
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  CheckoutView: ComponentType<CheckoutViewProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Encrypted storage for small secrets, readable by background tasks. */
  secureStorage: KeyValueStorage;
  storage: EnumerableStorage;
  subscribeToOnlineStatus: SubscribeToFlag;
  subscribeToForegroundStatus: SubscribeToFlag;
  device: Device;
  passkeys: Passkeys;
  biometrics: Biometrics;
  haptics: Haptics;
  moveScreenReaderFocus: (view: View) => void;
  localNotifications: LocalNotifications;
  files: Files;
  location: BackgroundLocation;
  /** Null if the build has no Maps key. The app then draws its bundled chart. */
  OnlineMap: ComponentType<MapSurfaceProps> | null;
  /** Returns a random UUID. */
  createId: () => string;
  /** Records an error that the user cannot act on. */
  reportError: (error: unknown) => void;
  setCrashReportUser: (userId: string | null) => void;
}
