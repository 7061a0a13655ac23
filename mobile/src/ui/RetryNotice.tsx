import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Whether the screen's banner already reports a failed refresh. */
export const RefreshBannerContext = createContext(false);

interface RetryNoticeProps {
  reason: 'refreshFailed' | 'nextPageFailed';
  onRetry: () => Promise<unknown>;
}

export function RetryNotice({ reason, onRetry }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  const hasRefreshBanner = useContext(RefreshBannerContext);
  if (reason === 'refreshFailed' && hasRefreshBanner) return null;
  return (
    <Notice
      tone="warning"
      message={t(`errors.${reason}`)}
      action={{ label: t('actions.retry'), onPress: () => void onRetry() }}
    />
  );
}
