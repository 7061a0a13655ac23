import type { ReactNode } from 'react';

import type { OperationsSection, SectionProps } from '../operations/section';
import { DocumentBrowser } from './DocumentBrowser';

function DocumentsSection({ voyage, header }: SectionProps): ReactNode {
  return <DocumentBrowser header={header} scope={{ entityType: 'voyage', entityId: voyage.id }} />;
}

export const documentsSection: OperationsSection = { Content: DocumentsSection };
