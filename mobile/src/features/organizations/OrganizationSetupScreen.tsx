import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useLinkedInvitation } from '../../navigation/linkedInvitation';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton, SegmentedControl, Text } from '../../ui';
import { FormScreen, TextField, useFieldSchemas, useZodForm } from '../../ui/form';
import { useAccount } from '../session';
import { OrganizationFields, useOrganizationForm } from './OrganizationFields';
import { useAcceptInvitation, useCreateOrganization } from './queries';
import { ReceivedInvitations } from './ReceivedInvitations';

const MODES = ['create', 'join'] as const;

export function OrganizationSetupScreen(props: ScreenProps<'OrganizationSetup'>): ReactNode {
  // The key applies the code of a link that arrives while the screen is open.
  return <SetupForms key={props.route.params?.inviteCode} {...props} />;
}

function SetupForms({ navigation, route }: ScreenProps<'OrganizationSetup'>): ReactNode {
  const { t } = useTranslation('organizations');
  const { user, memberships } = useAccount();
  const linkedCode = useLinkedInvitation((state) => state.inviteCode);
  const inviteCode = route.params?.inviteCode ?? linkedCode ?? '';
  const [mode, setMode] = useState<(typeof MODES)[number]>(inviteCode ? 'join' : 'create');

  const fields = useFieldSchemas();
  const createForm = useOrganizationForm();
  const joinForm = useZodForm(z.object({ inviteCode: fields.text(64) }), { inviteCode });
  const createOrganization = useCreateOrganization();
  const acceptInvitation = useAcceptInvitation();

  const modeControl = (
    <SegmentedControl
      options={MODES.map((value) => ({ value, label: t(`setup.modes.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );
  // A user with no organization has no drawer, so signing out and deletion are reached from here.
  const headerProps = {
    title: t('setup.title'),
    subtitle: user.email,
    headerTrailing: memberships.length === 0 && (
      <IconButton
        icon={Settings}
        label={t('title', { ns: 'settings' })}
        onPress={() => navigation.navigate('Settings')}
      />
    ),
  };

  if (mode === 'join') {
    return (
      <FormScreen
        key={mode}
        form={joinForm}
        {...headerProps}
        submitLabel={t('setup.join')}
        onSubmit={(values) => acceptInvitation.mutateAsync(values)}
      >
        {!inviteCode && <ReceivedInvitations />}
        {modeControl}
        <Text tone="secondary">{t('setup.joinExplanation', { email: user.email })}</Text>
        <TextField
          control={joinForm.control}
          name="inviteCode"
          label={t('setup.inviteCode')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      key={mode}
      form={createForm}
      {...headerProps}
      submitLabel={t('setup.create')}
      onSubmit={(values) => createOrganization.mutateAsync(values)}
    >
      <ReceivedInvitations />
      {modeControl}
      <Text tone="secondary">{t('setup.createExplanation')}</Text>
      <OrganizationFields control={createForm.control} />
    </FormScreen>
  );
}
