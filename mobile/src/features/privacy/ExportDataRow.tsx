import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';
import { useShareDownload } from '../files';

const EXPORT_FILE = { name: 'keelway-data.json', mimeType: 'application/json' };

export function ExportDataRow(): ReactNode {
  const { t } = useTranslation('privacy');
  const download = useShareDownload(EXPORT_FILE, '/api/v1/me/export');
  return (
    <ListRow
      icon={Download}
      title={t('export.title')}
      subtitle={t(download.isPending ? 'export.preparing' : 'export.summary')}
      chevron={false}
      disabled={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
