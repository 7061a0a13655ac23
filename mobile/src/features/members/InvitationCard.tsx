import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Button, ButtonRow, Card, CardHeader, ConfirmSheet, showToast } from '../../ui';
import { useResendInvitation, useRevokeInvitation, type Invitation } from './queries';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { id, email, role, expiresAt } = invitation;
  const { t } = useTranslation(['members', 'organizations']);
  const format = useFormat();
  const resend = useResendInvitation(id);
  const revoke = useRevokeInvitation(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const expiry = t('invitation.expires', { date: format.dateTime(expiresAt) });
  const closeSheet = (): void => setIsConfirming(false);
  const showResentToast = (): void => showToast({ message: t('invitation.resent', { email }) });

  return (
    <Card gap="md">
      <CardHeader title={email} subtitle={`${t(`organizations:roles.${role}`)} · ${expiry}`} />
      <ButtonRow>
        <Button
          fill
          compact
          variant="muted"
          label={t('invitation.revoke')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          fill
          compact
          variant="outline"
          label={t('invitation.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate(undefined, { onSuccess: showResentToast })}
        />
      </ButtonRow>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={closeSheet}
        onConfirm={() => revoke.mutate(undefined, { onSuccess: closeSheet })}
        title={t('invitation.revokeTitle')}
        message={t('invitation.revokeMessage', { email })}
        confirmLabel={t('invitation.revokeConfirm')}
        loading={revoke.isPending}
        error={revoke.error}
      />
    </Card>
  );
}
