import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import {
  ListGroup,
  QueryView,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SkeletonList,
  SwitchRow,
  Text,
} from '../../ui';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { useNotificationPreferences, useUpdateNotificationPreference } from './queries';

const CHANNELS = ['isPushEnabled', 'isEmailEnabled'] as const;
type Channel = (typeof CHANNELS)[number];

interface PreferenceRowProps {
  preference: Schema<'NotificationPreferenceResponse'>;
  channel: Channel;
}

function PreferenceRow({ preference, channel }: PreferenceRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const { category } = preference;
  const update = useUpdateNotificationPreference();
  const pendingValue = update.isPending ? update.variables[channel] : undefined;
  return (
    <SwitchRow
      title={t(`notifications.categories.${category}.title`)}
      subtitle={t(`notifications.categories.${category}.description`)}
      value={pendingValue ?? preference[channel]}
      disabled={update.isPending}
      onValueChange={(value) => update.mutate({ category, [channel]: value })}
    />
  );
}

export function NotificationPreferencesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useNotificationPreferences();
  const [channel, setChannel] = useState<Channel>('isPushEnabled');
  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} />} onRefresh={query.refetch}>
      <SegmentedControl
        options={CHANNELS.map((value) => ({ value, label: t(`notifications.channels.${value}`) }))}
        value={channel}
        onChange={setChannel}
      />
      {channel === 'isPushEnabled' && <PermissionNotice showDenial />}
      <QueryView query={query} skeleton={<SkeletonList variant="row" />}>
        {({ items }) => (
          <ListGroup>
            {items.map((item) => (
              <PreferenceRow key={item.category} preference={item} channel={channel} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      <Text variant="caption">{t('notifications.explanation')}</Text>
    </Screen>
  );
}
