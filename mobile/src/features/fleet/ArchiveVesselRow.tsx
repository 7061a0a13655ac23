import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListGroup, ListRow, showToast } from '../../ui';
import { useArchiveVessel, type Vessel } from './queries';

export function ArchiveVesselRow({ vessel: { id, name } }: { vessel: Vessel }): ReactNode {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const archiveVessel = useArchiveVessel(id);

  function closeSheet(): void {
    setIsConfirming(false);
    archiveVessel.reset();
  }

  function handleArchived(): void {
    setIsConfirming(false);
    showToast({ message: t('archive.done', { name }) });
    navigation.goBack();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          destructive
          icon={Archive}
          title={t('archive.action')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={closeSheet}
        onConfirm={() => archiveVessel.mutate(undefined, { onSuccess: handleArchived })}
        title={t('archive.title', { name })}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        loading={archiveVessel.isPending}
        error={archiveVessel.error}
      />
    </>
  );
}
