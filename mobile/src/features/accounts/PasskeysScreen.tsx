import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  Screen,
  ScreenHeader,
  Text,
} from '../../ui';
import { useAddPasskey, usePasskeys, useRemovePasskey } from './passkeyQueries';
import { RemoveButton } from './RemoveButton';

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const { isSupported } = usePlatform().passkeys;
  const query = usePasskeys();
  const addPasskey = useAddPasskey();
  const removePasskey = useRemovePasskey();

  const footer = isSupported ? (
    <Button
      icon={Plus}
      label={t('passkeys.add')}
      loading={addPasskey.isPending}
      onPress={() => addPasskey.mutate()}
    />
  ) : (
    <Notice message={t('passkeys.failures.unsupported')} />
  );
  return (
    <Screen scroll={false} header={<ScreenHeader title={t('passkeys.title')} />} footer={footer}>
      <PagedList
        query={query}
        variant="row"
        keyExtractor={({ id }) => id}
        header={<Text tone="secondary">{t('passkeys.explanation')}</Text>}
        empty={
          <EmptyState
            icon={KeyRound}
            title={t('passkeys.emptyTitle')}
            message={t('passkeys.emptyMessage')}
          />
        }
        renderItem={({ id, deviceName, createdAt, lastUsedAt }) => (
          <ListRow
            icon={KeyRound}
            title={deviceName ?? t('devices.unnamed')}
            subtitle={t(lastUsedAt ? 'passkeys.addedAndUsed' : 'passkeys.addedOn', {
              date: format.day(createdAt),
              age: lastUsedAt && format.age(lastUsedAt),
            })}
            trailing={
              <RemoveButton
                icon={Trash}
                id={id}
                mutation={removePasskey}
                title={t('passkeys.removeTitle')}
                message={t('passkeys.removeMessage')}
                confirmLabel={t('passkeys.remove')}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
