import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { useOrganization } from '../session';
import type { StoredDocument } from './queries';

const TYPE_NAMES = { 'application/pdf': 'PDF', 'image/jpeg': 'JPEG', 'image/png': 'PNG' };

interface DocumentLabels {
  /** Such as "PDF · 3 pages · 240 kB". */
  file: string;
  entity: string;
  /** Who uploaded it, and when. */
  origin: string;
}

export function useDocumentLabels(document: StoredDocument): DocumentLabels {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const isOwn = useOrganization().id === document.orgId;
  const { sizeBytes, pageCount } = document;
  const size =
    sizeBytes < 2 ** 20
      ? t('kilobytes', { value: format.number(Math.ceil(sizeBytes / 2 ** 10)) })
      : t('megabytes', { value: format.number(sizeBytes / 2 ** 20, { maxDecimals: 1 }) });
  const pages = pageCount > 1 && t('pageCount', { count: pageCount });
  const author = isOwn ? document.uploadedByName : t('from', { name: document.orgName });
  return {
    file: [TYPE_NAMES[document.mime], pages, size].filter(Boolean).join(' · '),
    entity: t(`entities.${document.entityType}`, { name: document.entityName }),
    origin: [author, format.day(document.uploadedAt)].filter(Boolean).join(' · '),
  };
}
