import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '../../navigation/routes';
import { ForbiddenScreen, Section, showToast, Text } from '../../ui';
import { FormScreen, TextField, useFieldSchemas, useZodForm } from '../../ui/form';
import { useOrganization, usePermission } from '../session';
import { useInviteMember } from './queries';
import { RoleList } from './RoleList';
import { ROLES } from './roles';

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>): ReactNode {
  const { t } = useTranslation('members');
  const { name } = useOrganization();
  const fields = useFieldSchemas();
  const schema = z.object({ email: fields.email(), role: fields.choice(ROLES) });
  const form = useZodForm(schema, { email: '', role: 'viewer' });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const inviteMember = useInviteMember();
  const canAdminister = usePermission('administer');

  if (!canAdminister) return <ForbiddenScreen title={t('invite.title')} />;
  return (
    <FormScreen
      form={form}
      title={t('invite.title')}
      subtitle={name}
      submitLabel={t('invite.send')}
      onSubmit={(values) => inviteMember.mutateAsync(values)}
      onSuccess={({ email }) => {
        showToast({ message: t('invite.sent', { email }) });
        navigation.goBack();
      }}
    >
      <Text tone="secondary">{t('invite.explanation')}</Text>
      <TextField
        control={form.control}
        name="email"
        label={t('invite.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Section variant="label" title={t('invite.role')}>
        <RoleList value={roleField.value} onChange={roleField.onChange} />
      </Section>
    </FormScreen>
  );
}
