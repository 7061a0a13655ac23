import { useNavigation, useRoute } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Touchable } from '../../ui';
import { useIsOnline, useSession } from '../session';
import { useUnsentEntries } from './useQueue';

/** An entry that syncs sooner never shows the banner, which would move the screen's content. */
const SLOW_SYNC_MS = 5000;

function useIsSyncSlow(oldestPendingId: string | undefined): boolean {
  const [slowEntryId, setSlowEntryId] = useState<string>();
  useEffect(() => {
    if (!oldestPendingId) return undefined;
    const timer = setTimeout(() => setSlowEntryId(oldestPendingId), SLOW_SYNC_MS);
    return () => clearTimeout(timer);
  }, [oldestPendingId]);
  return oldestPendingId !== undefined && oldestPendingId === slowEntryId;
}

function QueueBanner({ isOnline }: { isOnline: boolean }): ReactNode {
  const { t } = useTranslation('offline');
  const navigation = useNavigation();
  const isListOpen = useRoute().name === 'UnsentEntries';
  const entries = useUnsentEntries();
  const pendingEntries = entries.filter(({ state }) => state.status === 'pending');
  const count = pendingEntries.length;
  const failedCount = isListOpen ? 0 : entries.length - count;
  const isSyncSlow = useIsSyncSlow(pendingEntries[0]?.item.id);
  const openList = (): void => navigation.navigate('UnsentEntries');

  if (failedCount > 0) {
    return (
      <Banner
        icon={isOnline ? CircleAlert : CloudOff}
        message={t(isOnline ? 'banner.failed' : 'banner.offlineFailed', { count: failedCount })}
        action={{ label: t('banner.review'), onPress: openList }}
      />
    );
  }
  if (isOnline && !isSyncSlow) return null;
  if (count === 0) return <Banner icon={CloudOff} message={t('banner.offline')} />;
  const banner = (
    <Banner
      icon={isOnline ? RefreshCw : CloudOff}
      message={t(isOnline ? 'banner.waiting' : 'banner.offlinePending', { count })}
    />
  );
  return isListOpen ? banner : <Touchable onPress={openList}>{banner}</Touchable>;
}

/** Shows, on every screen, that the device is offline or has unsent entries. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  if (useSession()?.organizationId) return <QueueBanner isOnline={isOnline} />;
  return !isOnline && <Banner icon={CloudOff} message={t('banner.noConnection')} />;
}
