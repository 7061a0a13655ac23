import type { FeatureModule } from '../../navigation/featureModule';
import { NotificationsButton } from './NotificationsButton';
import { NotificationService } from './NotificationService';
import { NotificationsScreen } from './NotificationsScreen';
import { RecordLinkScreen } from './RecordLinkScreen';

export const notificationsFeature: FeatureModule = {
  screens: { Notifications: NotificationsScreen },
  accountScreens: { RecordLink: RecordLinkScreen },
  HeaderButton: NotificationsButton,
  Service: NotificationService,
};
