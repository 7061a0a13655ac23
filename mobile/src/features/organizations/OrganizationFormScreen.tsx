import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { ForbiddenScreen, Notice } from '../../ui';
import { FormScreen } from '../../ui/form';
import { useOrganization, usePermission } from '../session';
import { OrganizationFields, useOrganizationForm } from './OrganizationFields';
import { useUpdateOrganization } from './queries';

export function OrganizationFormScreen({ navigation }: ScreenProps<'OrganizationForm'>): ReactNode {
  const { t } = useTranslation(['organizations', 'common']);
  const organization = useOrganization();
  const form = useOrganizationForm(organization);
  const updateOrganization = useUpdateOrganization();
  const canAdminister = usePermission('administer');
  const isIdentityLocked = ['pending', 'verified'].includes(organization.verificationStatus);

  if (!canAdminister) return <ForbiddenScreen title={t('settings.details')} />;
  return (
    <FormScreen
      form={form}
      title={t('settings.details')}
      submitLabel={t('common:actions.save')}
      onSubmit={(values) => updateOrganization.mutateAsync(values)}
      onSuccess={() => navigation.goBack()}
    >
      {isIdentityLocked && <Notice icon={Lock} message={t('settings.identityLocked')} />}
      <OrganizationFields control={form.control} isIdentityLocked={isIdentityLocked} />
    </FormScreen>
  );
}
