import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import { useUnsentEntries } from './useQueue';

/** Warns before sign-out that entries exist only on this phone. */
export function UnsentEntriesNotice(): ReactNode {
  const { t } = useTranslation('offline');
  const count = useUnsentEntries().length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      lead={t('signOut.lead', { count })}
      message={t('signOut.message', { count })}
    />
  );
}
