import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '../../ui';
import { useShareDownload } from '../files';
import { useIsOnline } from '../session';
import { buildFileName, REPORTS, type ReportKind } from './reports';

interface ReportRowProps {
  kind: ReportKind;
  /** The id of the booking or the voyage that `kind` reports on. */
  recordId: string;
  /** The booking reference or vessel name, for the file name. */
  subject: string;
  /** Whether this device holds entries that the server, and so the PDF, lacks. */
  hasUnsentEntries?: boolean;
}

/** A `ListGroup` row that downloads a generated PDF and opens the share sheet. */
export function ReportRow({
  kind,
  recordId,
  subject,
  hasUnsentEntries,
}: ReportRowProps): ReactNode {
  const { t } = useTranslation('reports');
  const isOnline = useIsOnline();
  const path = { booking_id: recordId, voyage_id: recordId };
  const download = useShareDownload(
    { name: buildFileName(kind, subject), mimeType: 'application/pdf' },
    REPORTS[kind].url,
    { path },
  );

  function getSubtitle(): string {
    if (!isOnline) return t('states.offline');
    if (download.isPending) return t('states.preparing');
    if (download.isError) return t('states.failed');
    if (hasUnsentEntries) return t('states.unsent');
    return t(kind === 'confirmation' ? 'states.shared' : 'states.ready');
  }

  return (
    <ListRow
      icon={FileText}
      tone={download.isError ? 'error' : undefined}
      title={t(`titles.${kind}`)}
      subtitle={getSubtitle()}
      trailing={download.isPending && <ActivityIndicator aria-hidden size={18} />}
      disabled={!isOnline || download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
