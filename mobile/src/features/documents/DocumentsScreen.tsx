import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { ScreenHeader } from '../../ui';
import { DocumentBrowser } from './DocumentBrowser';

export function DocumentsScreen({ route: { params } }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation('documents');
  const scope = params?.entityId ? params : undefined;
  return (
    <DocumentBrowser
      key={scope?.entityId}
      scope={scope}
      header={
        <ScreenHeader title={t('title')} subtitle={scope && t(`attach.${scope.entityType}`)} />
      }
    />
  );
}
