import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';

export function ConnectionRequiredNotice(): ReactNode {
  const { t } = useTranslation('bookings');
  return <Notice tone="neutral" icon={WifiOff} message={t('connectionRequired')} />;
}
