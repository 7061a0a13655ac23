import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { Button, Logo, Notice, Screen, Stack, Text } from '../../ui';
import { useSessionActions } from '../session';
import { unlockApp } from './appLock';

/** Shows only the logo unless `isLocked`. */
export function LockScreen({ isLocked }: { isLocked: boolean }): ReactNode {
  const { t } = useTranslation('settings');
  const { biometrics, reportError } = usePlatform();
  const { signOut } = useSessionActions();
  const [hasFailed, setHasFailed] = useState(false);

  function requestUnlock(): void {
    Keyboard.dismiss();
    biometrics.verifyUser(t('lock.prompt')).then(
      (isVerified) => (isVerified ? unlockApp() : setHasFailed(true)),
      (error: unknown) => {
        setHasFailed(true);
        reportError(error);
      },
    );
  }

  const handleLock = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isLocked) handleLock();
  }, [isLocked]);

  const footer = (
    <>
      {hasFailed && <Notice tone="warning" message={t('lock.failed')} />}
      <Button icon={LockOpen} label={t('lock.unlock')} onPress={requestUnlock} />
      {hasFailed && (
        <Button
          variant="muted"
          label={t('lock.signOut')}
          onPress={() => void signOut().catch(reportError)}
        />
      )}
    </>
  );
  return (
    <Screen footer={isLocked ? footer : undefined}>
      <Stack fill gap="xl" align="center" justify="center">
        <Logo size={64} wordmark="below" />
        {isLocked && (
          <Text variant="section" role="heading" align="center">
            {t('lock.locked')}
          </Text>
        )}
      </Stack>
    </Screen>
  );
}
