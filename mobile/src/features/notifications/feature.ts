import type { FeatureModule } from '../../navigation/featureModule';
import { NotificationsButton } from './NotificationsButton';

export const notificationsFeature: FeatureModule = { HeaderButton: NotificationsButton };
