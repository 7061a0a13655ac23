import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { EmptyState, ErrorState, useTheme } from '../../ui';
import { useIsOnline } from '../session';
import { buildPreviewHtml } from './previewHtml';
import type { StoredDocument } from './queries';

export function DocumentPreview({ document }: { document: StoredDocument }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'preview' });
  const { t: translateCommon } = useTranslation();
  const { apiUrl, HtmlView } = usePlatform();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { previewError, previewPath, pageCount } = document;

  if (previewError) {
    return (
      <ScrollView>
        <EmptyState
          icon={previewError === 'password_protected' ? FileLock : FileX}
          title={t(`${previewError}.title`)}
          message={t(`${previewError}.message`)}
        />
      </ScrollView>
    );
  }
  if (!isOnline) return <ErrorState kind="offline" />;

  const html = buildPreviewHtml({
    pages: Array.from({ length: pageCount }, (_item, index) => ({
      url: `${apiUrl}${previewPath}/pages/${index + 1}`,
      label: t('page', { number: index + 1, total: pageCount }),
    })),
    failure: { message: t('pageFailed'), retryLabel: translateCommon('actions.retry') },
    colors,
  });
  return <HtmlView html={html} title={t('title')} />;
}
