import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '../../navigation/routes';
import { Avatar, ListGroup, Stack, Text } from '../../ui';
import { FormScreen, TextField, useFieldSchemas, useZodForm } from '../../ui/form';
import { useUser } from '../session';
import { AccountRow } from './AccountRow';
import { useUpdateProfile } from './queries';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { displayName, email } = useUser();
  const fields = useFieldSchemas();
  const form = useZodForm(z.object({ displayName: fields.text(120) }), { displayName });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  const updateProfile = useUpdateProfile();
  const isNewUser = !displayName;

  return (
    <FormScreen
      form={form}
      title={t(isNewUser ? 'profile.welcome' : 'profile.title')}
      submitLabel={t(isNewUser ? 'common:actions.continue' : 'common:actions.save')}
      onSubmit={(values) => updateProfile.mutateAsync(values)}
      // For a new user, the navigator replaces this screen once the name is set.
      onSuccess={() => !isNewUser && navigation.goBack()}
    >
      <Stack align="center" padding="sm">
        <Avatar name={typedName.trim() || email} size={72} />
        <Text tone="secondary" align="center">
          {t('profile.explanation')}
        </Text>
      </Stack>
      <TextField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus={isNewUser}
      />
      {isNewUser && (
        <ListGroup>
          <AccountRow />
        </ListGroup>
      )}
    </FormScreen>
  );
}
