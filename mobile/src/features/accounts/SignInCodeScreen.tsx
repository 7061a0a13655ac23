import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../core/api/errors';
import type { ScreenProps } from '../../navigation/routes';
import { Button, ErrorNotice, PageTitle, Row, Screen, ScreenHeader } from '../../ui';
import { FieldMessage } from '../../ui/form';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useSignInWithCode } from './queries';
import { ResendCodeButton } from './ResendCodeButton';

function getCodeError(error: unknown): string | undefined {
  return error instanceof ApiError ? error.fields.code : undefined;
}

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('accounts');
  const [code, setCode] = useState('');
  const signIn = useSignInWithCode(email);
  const codeError = getCodeError(signIn.error);

  // A refused code is cleared, so that it cannot use up another attempt.
  function submitCode(completeCode: string): void {
    signIn.mutate(completeCode, { onError: (error) => getCodeError(error) && setCode('') });
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || signIn.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else signIn.reset();
  }

  function clearCode(): void {
    setCode('');
    signIn.reset();
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('actions.continue', { ns: 'common' })}
          disabled={code.length < CODE_LENGTH}
          loading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageTitle title={t('code.title')} subtitle={t('code.explanation', { email })} />
      <CodeInput
        label={t('code.label')}
        value={code}
        onChange={changeCode}
        isInvalid={Boolean(codeError)}
      />
      {codeError ? <FieldMessage error={codeError} /> : <ErrorNotice error={signIn.error} />}
      <Row>
        <ResendCodeButton email={email} onResent={clearCode} />
      </Row>
    </Screen>
  );
}
