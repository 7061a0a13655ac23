import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import { useIsOnline } from '../session';

/** Renders nothing while online. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation('wallet');
  return useIsOnline() ? null : (
    <Notice tone="neutral" icon={WifiOff} message={t('connectionRequired')} />
  );
}
