import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';

import type { PlatformAdapters } from '../adapters';
import { backgroundLocation } from './backgroundLocation';
import { biometrics } from './biometrics';
import { CheckoutView } from './CheckoutView';
import { setCrashReportUser } from './crashReporting';
import { DateTimeDialog } from './DateTimeDialog';
import { device } from './device';
import { subscribeToForegroundStatus, subscribeToOnlineStatus } from './deviceStatus';
import { files } from './files';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { localNotifications } from './localNotifications';
import { OnlineMap } from './onlineMap';
import { passkeys } from './passkeys';
import { reportError } from './reportError';
import { secureStorage } from './secureStorage';
import { SignaturePad } from './SignaturePad';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

export const nativeAdapters: PlatformAdapters = {
  apiUrl,
  // `createURL` returns Expo Go's own prefix there. The API's origin serves the universal links.
  linkPrefixes: [createURL('/'), 'keelway://', apiUrl],
  SheetTextInput: BottomSheetTextInput,
  DateTimeDialog,
  CheckoutView,
  HtmlView,
  SignaturePad,
  secureStorage,
  storage: AsyncStorage,
  subscribeToOnlineStatus,
  subscribeToForegroundStatus,
  device,
  passkeys,
  biometrics,
  haptics,
  moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  localNotifications,
  files,
  location: backgroundLocation,
  OnlineMap,
  createId: randomUUID,
  reportError,
  setCrashReportUser,
};
