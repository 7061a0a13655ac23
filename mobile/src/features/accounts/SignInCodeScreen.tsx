import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../core/api/errors';
import type { ScreenProps } from '../../navigation/routes';
import { Button, ErrorNotice, Screen, ScreenHeader, Stack, Text } from '../../ui';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useSignInWithCode } from './queries';
import { ResendCodeButton } from './ResendCodeButton';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('accounts');
  const [code, setCode] = useState('');
  const signIn = useSignInWithCode(email);
  const codeError = signIn.error instanceof ApiError ? signIn.error.fields.code : undefined;

  function changeCode(nextCode: string): void {
    if (nextCode === code || signIn.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) signIn.mutate(nextCode);
    else signIn.reset();
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('actions.continue', { ns: 'common' })}
          disabled={code.length < CODE_LENGTH}
          loading={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <Stack gap="sm">
        <Text variant="pageTitle" role="heading">
          {t('code.title')}
        </Text>
        <Text tone="secondary">{t('code.explanation', { email })}</Text>
      </Stack>
      <CodeInput
        label={t('code.label')}
        value={code}
        onChange={changeCode}
        isInvalid={Boolean(codeError)}
      />
      {codeError ? (
        <Text variant="bodySmall" tone="error" role="alert">
          {codeError}
        </Text>
      ) : (
        <ErrorNotice error={signIn.error} />
      )}
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </Screen>
  );
}
