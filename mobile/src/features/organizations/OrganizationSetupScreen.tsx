import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Schema } from '../../core/api/types';
import type { ScreenProps } from '../../navigation/routes';
import { Divider, SegmentedControl, Text } from '../../ui';
import {
  ChoiceChipsField,
  CountryField,
  FormScreen,
  TextField,
  useFieldSchemas,
  useZodForm,
} from '../../ui/form';
import { AccountRow } from '../accounts/AccountRow';
import { useAccount } from '../session';
import { useAcceptInvitation, useCreateOrganization } from './queries';

const ORGANIZATION_TYPES = [
  'shipper',
  'owner',
  'operator',
  'broker',
] as const satisfies Schema<'OrganizationType'>[];
const MODES = ['create', 'join'] as const;

export function OrganizationSetupScreen({ route }: ScreenProps<'OrganizationSetup'>): ReactNode {
  const { t } = useTranslation('organizations');
  const { user, memberships } = useAccount();
  const inviteCode = route.params?.inviteCode ?? '';
  const [mode, setMode] = useState<(typeof MODES)[number]>(inviteCode ? 'join' : 'create');

  const fields = useFieldSchemas();
  const createForm = useZodForm(
    z.object({
      name: fields.text(120),
      type: fields.choice(ORGANIZATION_TYPES),
      country: fields.selection(),
    }),
    { name: '', type: '', country: '' },
  );
  const joinForm = useZodForm(z.object({ inviteCode: fields.text(64) }), { inviteCode });
  const selectedType = useWatch({ control: createForm.control, name: 'type' });
  const describedType = ORGANIZATION_TYPES.find((type) => type === selectedType);
  const createOrganization = useCreateOrganization();
  const acceptInvitation = useAcceptInvitation();

  const modeControl = (
    <SegmentedControl
      options={MODES.map((value) => ({ value, label: t(`setup.modes.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );
  const accountRow = memberships.length === 0 && (
    <>
      <Divider />
      <AccountRow />
    </>
  );

  if (mode === 'join') {
    return (
      <FormScreen
        key={mode}
        form={joinForm}
        title={t('setup.title')}
        submitLabel={t('setup.join')}
        onSubmit={(values) => acceptInvitation.mutateAsync(values)}
      >
        {modeControl}
        <Text tone="secondary">{t('setup.joinExplanation', { email: user.email })}</Text>
        <TextField
          control={joinForm.control}
          name="inviteCode"
          label={t('setup.inviteCode')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {accountRow}
      </FormScreen>
    );
  }

  return (
    <FormScreen
      key={mode}
      form={createForm}
      title={t('setup.title')}
      submitLabel={t('setup.create')}
      onSubmit={(values) => createOrganization.mutateAsync(values)}
    >
      {modeControl}
      <Text tone="secondary">{t('setup.createExplanation')}</Text>
      <TextField
        control={createForm.control}
        name="name"
        label={t('setup.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <ChoiceChipsField
        control={createForm.control}
        name="type"
        label={t('setup.type')}
        options={ORGANIZATION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        hint={describedType && t(`typeDescriptions.${describedType}`)}
      />
      <CountryField control={createForm.control} name="country" label={t('setup.country')} />
      {accountRow}
    </FormScreen>
  );
}
