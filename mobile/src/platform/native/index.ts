import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PlatformAdapters } from '../adapters';
import { DateTimeDialog } from './DateTimeDialog';
import { subscribeToForegroundStatus, subscribeToOnlineStatus } from './deviceStatus';
import { haptics } from './haptics';
import { reportError } from './reportError';
import { secureStorage } from './secureStorage';

export const nativeAdapters: PlatformAdapters = {
  SheetTextInput: BottomSheetTextInput,
  DateTimeDialog,
  secureStorage,
  storage: AsyncStorage,
  subscribeToOnlineStatus,
  subscribeToForegroundStatus,
  haptics,
  createId: randomUUID,
  reportError,
};
