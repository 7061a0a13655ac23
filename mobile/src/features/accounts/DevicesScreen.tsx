import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ListRow, PagedList, Screen, ScreenHeader, StatusPill, Text } from '../../ui';
import { useDevices, useRemoveDevice } from './queries';
import { RemoveButton } from './RemoveButton';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const query = useDevices();
  const removeDevice = useRemoveDevice();
  return (
    <Screen scroll={false} header={<ScreenHeader title={t('devices.title')} />}>
      <PagedList
        query={query}
        variant="row"
        keyExtractor={({ id }) => id}
        header={<Text tone="secondary">{t('devices.explanation')}</Text>}
        // The list always contains this device.
        empty={null}
        renderItem={({ id, deviceName, createdAt, isCurrent }) => (
          <ListRow
            icon={Smartphone}
            title={deviceName ?? t('devices.unnamed')}
            subtitle={t('devices.signedIn', { date: format.dateTime(createdAt) })}
            value={isCurrent && <StatusPill tone="success" label={t('devices.current')} />}
            trailing={
              !isCurrent && (
                <RemoveButton
                  icon={LogOut}
                  id={id}
                  mutation={removeDevice}
                  title={t('devices.removeTitle', { name: deviceName ?? t('devices.unnamed') })}
                  message={t('devices.removeMessage')}
                  confirmLabel={t('devices.remove')}
                />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
