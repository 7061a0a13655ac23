import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../ui';
import { useEndEnquiry, type EndAction } from '../queries';
import type { ThreadSheetProps } from './types';

export function EndSheet({
  enquiry,
  action,
  visible,
  onClose,
}: ThreadSheetProps & { action: EndAction }): ReactNode {
  const { t } = useTranslation('enquiries');
  const endEnquiry = useEndEnquiry(enquiry.id);
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      onClose={onClose}
      title={t(`${action}.title`)}
      message={t(`${action}.message`, { name: enquiry.counterparty.name })}
      confirmLabel={t(`${action}.confirm`)}
      loading={endEnquiry.isPending}
      error={endEnquiry.error}
      onConfirm={() => endEnquiry.mutate(action, { onSuccess: onClose })}
    />
  );
}
