import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPermission } from '../../platform/localNotifications';
import { usePlatform } from '../../platform/PlatformContext';
import { Notice } from '../../ui';

/** Explains alerts before the system asks for permission. It disappears after either answer. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation('notifications');
  const { localNotifications, reportError } = usePlatform();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    localNotifications.getPermission().then(setPermission, reportError);
  }, [localNotifications, reportError]);

  function requestPermission(): void {
    localNotifications.requestPermission(t('title')).then(setPermission, reportError);
  }

  if (permission !== 'undetermined') return null;
  return (
    <Notice
      icon={Bell}
      message={t('permission.message')}
      action={{ label: t('permission.action'), onPress: requestPermission }}
    />
  );
}
