import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

interface RetryNoticeProps {
  reason: 'refreshFailed' | 'nextPageFailed';
  onRetry: () => Promise<unknown>;
}

export function RetryNotice({ reason, onRetry }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={t(`errors.${reason}`)}
      action={{ label: t('actions.retry'), onPress: () => void onRetry() }}
    />
  );
}
