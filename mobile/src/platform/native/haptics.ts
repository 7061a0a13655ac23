import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../adapters';
import { reportError } from './reportError';

export const haptics: Haptics = {
  playSelection() {
    selectionAsync().catch(reportError);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(reportError);
  },
  playError() {
    notificationAsync(NotificationFeedbackType.Error).catch(reportError);
  },
};
