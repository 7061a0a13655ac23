import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { showToast, SwitchRow } from '../../ui';
import { useErrorToast } from '../session';
import { useAppLockSetting } from './appLock';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { biometrics } = usePlatform();
  const showError = useErrorToast();
  const [isEnabled, setIsEnabled] = useAppLockSetting();

  // Verifying before enabling proves that the user will be able to unlock.
  async function changeSetting(shouldEnable: boolean): Promise<void> {
    if (shouldEnable && !(await biometrics.checkEnrollment())) {
      showToast({ message: t('lock.notEnrolled') });
    } else if (await biometrics.verifyUser(t('lock.confirmPrompt'))) {
      await setIsEnabled(shouldEnable);
    } else {
      showToast({ message: t('lock.unchanged') });
    }
  }

  return (
    <SwitchRow
      icon={ScanFace}
      title={t('lock.title')}
      subtitle={t('lock.explanation')}
      value={isEnabled}
      onValueChange={(value) => void changeSetting(value).catch(showError)}
    />
  );
}
