import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '../../ui';
import { DocumentUploadList } from '../documents';
import { useOrganization } from '../session';

export function CompanyDocuments({ isLocked = false }: { isLocked?: boolean }): ReactNode {
  const { t } = useTranslation('verification');
  const { id } = useOrganization();
  return (
    <Section title={t('documents')}>
      <Text variant="caption">{t(isLocked ? 'documentsLocked' : 'documentsHint')}</Text>
      <DocumentUploadList
        scope={{ entityType: 'organization', entityId: id }}
        isReadOnly={isLocked}
      />
    </Section>
  );
}
