import type { Schema } from '../core/api/types';

type Notification = Schema<'NotificationResponse'>;

/** `undetermined` means that the system will show its dialog on request. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The system's notifications. `channelName` names them in Android's settings. */
export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  display(notification: Notification, channelName: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (notification: Notification) => void): () => void;
  dismissAll(): Promise<void>;
}
