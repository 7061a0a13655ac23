import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui';
import { useUnreadCounts } from './queries';

export function EnquiriesButton(): ReactNode {
  const { t } = useTranslation('enquiries');
  const navigation = useNavigation();
  const { inbox, sent } = useUnreadCounts();
  const count = inbox + sent;
  return (
    <IconButton
      icon={MessageSquare}
      label={count > 0 ? t('titleWithUnread', { count }) : t('title')}
      badge={count > 0}
      onPress={() => navigation.navigate('Enquiries')}
    />
  );
}
