import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui';
import { useUnreadCount } from './queries';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadCount() ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('titleWithUnread', { count }) : t('title')}
      badge={count > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
