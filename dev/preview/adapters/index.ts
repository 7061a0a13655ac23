import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import type { PlatformAdapters } from '../../../mobile/src/platform/adapters';
import { BrowserCheckoutView } from './BrowserCheckoutView';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { browserFiles } from './browserFiles';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserLocation } from './browserLocation';
import { browserNotifications } from './browserNotifications';
import { browserPasskeys } from './browserPasskeys';
import { subscribeToForegroundStatus, subscribeToOnlineStatus } from './browserStatus';
import { createBrowserStorage } from './browserStorage';
import { BrowserSignaturePad } from './BrowserSignaturePad';

export const previewAdapters: PlatformAdapters = {
  // Browser tests set `apiUrl`, so that one export serves a server on any port.
  apiUrl:
    localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:5100',
  linkPrefixes: [location.origin],
  SheetTextInput: TextInput,
  DateTimeDialog: BrowserDateTimeDialog,
  CheckoutView: BrowserCheckoutView,
  HtmlView: BrowserHtmlView,
  SignaturePad: BrowserSignaturePad,
  secureStorage: createBrowserStorage('secure:'),
  storage: createBrowserStorage('storage:'),
  subscribeToOnlineStatus,
  subscribeToForegroundStatus,
  device: {
    name: 'Browser preview',
    getLanguageTags: () => [...navigator.languages],
    openSettings: async () => alert('Change this permission in the browser’s site settings.'),
  },
  passkeys: browserPasskeys,
  biometrics: {
    checkEnrollment: async () => true,
    verifyUser: async (message) => confirm(message),
  },
  haptics: { playSelection() {}, playSuccess() {}, playError() {} },
  moveScreenReaderFocus() {},
  files: browserFiles,
  location: browserLocation,
  OnlineMap: null,
  localNotifications: browserNotifications,
  createId: randomUUID,
  reportError: console.error,
  setCrashReportUser() {},
};
