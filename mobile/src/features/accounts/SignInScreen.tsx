import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  Divider,
  ErrorNotice,
  Logo,
  PageTitle,
  Screen,
  spacing,
  Stack,
  Text,
} from '../../ui';
import { TextField, useFieldSchemas, useFormSubmit, useZodForm } from '../../ui/form';
import { LanguageButton } from '../settings/LanguageButton';
import { useSignInWithPasskey } from './passkeyQueries';
import { useSendSignInCode } from './queries';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('accounts');
  const fields = useFieldSchemas();
  const form = useZodForm(z.object({ email: fields.email() }), { email: '' });
  const sendCode = useSendSignInCode();
  const signInWithPasskey = useSignInWithPasskey();
  const { submit, error } = useFormSubmit(
    form,
    async ({ email }) => {
      await sendCode.mutateAsync(email);
      return email;
    },
    (email) => navigation.navigate('SignInCode', { email }),
  );

  return (
    <Screen>
      <Stack gap="lg" style={styles.column}>
        <Stack align="center" style={styles.brand}>
          <Logo size={64} wordmark="below" />
          <Text variant="caption" align="center">
            {t('signIn.tagline')}
          </Text>
        </Stack>
        <PageTitle title={t('signIn.title')} subtitle={t('signIn.explanation')} />
        <TextField
          control={form.control}
          name="email"
          label={t('signIn.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={error} />
        <Button label={t('signIn.sendCode')} loading={sendCode.isPending} onPress={submit} />
        <Divider label={t('or', { ns: 'common' })} />
        <Button
          variant="outline"
          icon={Fingerprint}
          label={t('signIn.usePasskey')}
          loading={signInWithPasskey.isPending}
          onPress={() => signInWithPasskey.mutate()}
        />
      </Stack>
      <LanguageButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingHorizontal: spacing.sm },
  brand: { paddingTop: 64, paddingBottom: spacing.xxl },
});
