import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { Button, Card, Text, VerifiedName } from '../../ui';
import { useAcceptReceivedInvitation, useReceivedInvitations } from './queries';

function ReceivedInvitation({
  id,
  organization,
  role,
}: Schema<'ReceivedInvitationResponse'>): ReactNode {
  const { t } = useTranslation('organizations');
  const acceptInvitation = useAcceptReceivedInvitation(id);
  return (
    <Card label={t('setup.invitation.title')} gap="sm">
      <VerifiedName
        name={organization.name}
        verified={organization.isVerified}
        variant="bodyStrong"
      />
      <Text variant="caption">{t('setup.invitation.role', { role: t(`roles.${role}`) })}</Text>
      <Button
        label={t('setup.invitation.accept')}
        loading={acceptInvitation.isPending}
        onPress={() => acceptInvitation.mutate()}
      />
    </Card>
  );
}

/** Lets an invited user join without the mail, instead of creating the organization again. */
export function ReceivedInvitations(): ReactNode {
  return useReceivedInvitations().map((invitation) => (
    <ReceivedInvitation key={invitation.id} {...invitation} />
  ));
}
