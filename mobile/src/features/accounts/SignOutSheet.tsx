import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { ConfirmSheet } from '../../ui';
import { UnsentEntriesNotice } from '../offline';
import { useSessionActions } from '../session';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ visible, onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation('accounts');
  const { signOut } = useSessionActions();
  const { reportError } = usePlatform();
  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      onConfirm={() => void signOut().catch(reportError)}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
    >
      <UnsentEntriesNotice />
    </ConfirmSheet>
  );
}
