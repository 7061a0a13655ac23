import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, Row } from '../../ui';
import { useShareDownload } from '../files';
import { usePermission } from '../session';

export function FleetActions(): ReactNode {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const canTrade = usePermission('trade');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const exportFleet = useShareDownload(
    { name: t('list.exportFileName'), mimeType: 'text/csv' },
    '/api/v1/exports/vessels',
  );
  const importAction = {
    label: t('list.import'),
    icon: FileSpreadsheet,
    onPress: () => navigation.navigate('FleetImport'),
  };
  const exportAction = {
    label: t('list.export'),
    icon: Download,
    onPress: () => exportFleet.mutate(),
  };

  return (
    <Row>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more', { ns: 'common' })}
        loading={exportFleet.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {canTrade && (
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate('VesselForm')}
        />
      )}
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('title')}
        actions={canTrade ? [importAction, exportAction] : [exportAction]}
      />
    </Row>
  );
}
