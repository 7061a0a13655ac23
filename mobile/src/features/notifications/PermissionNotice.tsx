import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPermission } from '../../platform/localNotifications';
import { usePlatform } from '../../platform/PlatformContext';
import { Notice } from '../../ui';
import { useErrorToast, useIsForeground } from '../session';

interface PermissionNoticeProps {
  /** Also says that the permission was denied, and links to the system's settings. */
  showDenial?: boolean;
}

/** Explains alerts before the system asks for permission. */
export function PermissionNotice({ showDenial }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { device, localNotifications, reportError } = usePlatform();
  const showErrorToast = useErrorToast();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<NotificationPermission>();

  // The user can change the permission in the system's settings and return.
  useEffect(() => {
    localNotifications.getPermission().then(setPermission, reportError);
  }, [isForeground, localNotifications, reportError]);

  function requestPermission(): void {
    localNotifications.requestPermission(t('title')).then(setPermission, reportError);
  }

  if (permission === 'denied' && showDenial) {
    const onPress = (): void => void device.openSettings().catch(showErrorToast);
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        message={t('permission.denied')}
        action={{ label: t('permission.openSettings'), onPress }}
      />
    );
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
