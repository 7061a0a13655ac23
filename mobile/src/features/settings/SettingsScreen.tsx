import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { Avatar, ListGroup, ListRow, Screen, ScreenHeader, Section, Text } from '../../ui';
import { SignOutSheet } from '../accounts/SignOutSheet';
import { ExportDataRow } from '../privacy';
import { useUser } from '../session';
import { AppLockRow } from './AppLockRow';
import { LANGUAGE_NAMES, useLanguage } from './language';
import { LanguageSheet } from './LanguageSheet';
import { LocationSharingRow } from './LocationSharingRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'accounts', 'privacy']);
  const user = useUser();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} variant="inverse" />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
      <Section variant="label" title={t('sections.preferences')}>
        <ListGroup>
          <ListRow
            icon={Globe}
            title={t('language.title')}
            subtitle={LANGUAGE_NAMES[language]}
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            icon={Bell}
            title={t('notifications.title')}
            subtitle={t('notifications.summary')}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
        </ListGroup>
      </Section>
      <Section variant="label" title={t('sections.security')}>
        <ListGroup>
          <ListRow
            icon={KeyRound}
            title={t('accounts:passkeys.title')}
            subtitle={t('accounts:passkeys.summary')}
            onPress={() => navigation.navigate('Passkeys')}
          />
          <AppLockRow />
          <ListRow
            icon={Smartphone}
            title={t('accounts:devices.title')}
            onPress={() => navigation.navigate('Devices')}
          />
        </ListGroup>
      </Section>
      <Section variant="label" title={t('sections.privacy')}>
        <ListGroup>
          <LocationSharingRow />
        </ListGroup>
        <Text variant="caption">{t('location.explanation')}</Text>
        <ListGroup>
          <ExportDataRow />
          <ListRow
            destructive
            icon={Trash}
            title={t('privacy:deletion.entry')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={t('accounts:signOut.action')}
          chevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
      </ListGroup>
      <LanguageSheet visible={openSheet === 'language'} onClose={closeSheet} />
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
