import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import { useFormat } from '../../../i18n/useFormat';
import { Button, ConfirmSheet, ListRow } from '../../../ui';
import { useRevokeShareLink } from '../queries';

export function ShareLinkRow({ link }: { link: Schema<'ShareLinkResponse'> }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'sharing' });
  const format = useFormat();
  const revokeLink = useRevokeShareLink(link.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <ListRow
        title={link.label ?? t('unnamedLink', { time: format.dateTime(link.createdAt) })}
        subtitle={t('expires', { time: format.dateTime(link.expiresAt) })}
        trailing={
          <Button
            compact
            variant="muted"
            label={t('revoke')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={closeSheet}
        onConfirm={() => revokeLink.mutate(undefined, { onSuccess: closeSheet })}
        title={t('revokeTitle')}
        message={t('revokeMessage')}
        confirmLabel={t('revoke')}
        loading={revokeLink.isPending}
        error={revokeLink.error}
      />
    </>
  );
}
