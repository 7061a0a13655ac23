import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showToast, Text } from '../../ui';
import { useSendSignInCode } from './queries';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation('accounts');
  const sendCode = useSendSignInCode();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    // Timers pause while the user reads their mail, so the countdown follows the clock.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((endTime - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  function resendCode(): void {
    sendCode.mutate(email, {
      onSuccess() {
        setRemainingSeconds(RESEND_DELAY_SECONDS);
        showToast({ message: t('code.resent') });
        onResent();
      },
    });
  }

  if (isWaiting) {
    return (
      <Text variant="bodySmall" tone="secondary" tabular>
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      label={t('code.resend')}
      loading={sendCode.isPending}
      onPress={resendCode}
    />
  );
}
