import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import type { PlatformAdapters } from '../../../mobile/src/platform/adapters';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { subscribeToForegroundStatus, subscribeToOnlineStatus } from './browserStatus';
import { createBrowserStorage } from './browserStorage';

export const previewAdapters: PlatformAdapters = {
  SheetTextInput: TextInput,
  DateTimeDialog: BrowserDateTimeDialog,
  secureStorage: createBrowserStorage('secure:'),
  storage: createBrowserStorage('storage:'),
  subscribeToOnlineStatus,
  subscribeToForegroundStatus,
  haptics: { playSelection() {}, playSuccess() {}, playError() {} },
  createId: randomUUID,
  reportError: console.error,
};
