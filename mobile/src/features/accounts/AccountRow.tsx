import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow } from '../../ui';
import { useUser } from '../session';
import { SignOutSheet } from './SignOutSheet';

/** The signed-in user, with a sign-out button. */
export function AccountRow(): ReactNode {
  const { t } = useTranslation('accounts');
  const { displayName, email } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={displayName || t('signedIn')}
        subtitle={email}
        leading={<Avatar name={displayName || email} size={36} variant="muted" />}
        trailing={
          <IconButton
            icon={LogOut}
            variant="plain"
            label={t('signOut.action')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <SignOutSheet visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
