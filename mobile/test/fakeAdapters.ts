import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';

import type { PlatformAdapters } from '../src/platform/adapters';
import { FakeCheckoutView } from './FakeCheckoutView';
import { FakeDateTimeDialog } from './FakeDateTimeDialog';
import { createFakeLocalNotifications } from './fakeLocalNotifications';
import { createFakeFiles } from './fakeFiles';
import { FakeHtmlView } from './FakeHtmlView';
import { createFakeLocation } from './fakeLocation';
import { FakeSignaturePad } from './FakeSignaturePad';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeAdapters(overrides: Partial<PlatformAdapters> = {}): PlatformAdapters {
  return {
    apiUrl: 'https://api.keelway.example',
    linkPrefixes: ['keelway://', 'https://api.keelway.example'],
    SheetTextInput: TextInput,
    DateTimeDialog: FakeDateTimeDialog,
    CheckoutView: FakeCheckoutView,
    HtmlView: FakeHtmlView,
    SignaturePad: FakeSignaturePad,
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    subscribeToOnlineStatus: () => () => {},
    subscribeToForegroundStatus: () => () => {},
    device: {
      name: 'Pixel 9',
      getLanguageTags: () => ['en-GB'],
      openSettings: jest.fn(async () => {}),
    },
    passkeys: { isSupported: true, createCredential: jest.fn(), getCredential: jest.fn() },
    biometrics: { checkEnrollment: async () => true, verifyUser: async () => true },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    moveScreenReaderFocus: jest.fn(),
    files: createFakeFiles(),
    location: createFakeLocation(),
    OnlineMap: null,
    localNotifications: createFakeLocalNotifications(),
    createId: randomUUID,
    reportError: jest.fn(),
    setCrashReportUser: jest.fn(),
    ...overrides,
  };
}
