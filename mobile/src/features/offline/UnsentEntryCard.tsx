import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedEntry } from '../../core/queue/entries';
import { useFormat } from '../../i18n/useFormat';
import { Card, IconButton, Row, Stack, Text } from '../../ui';
import { useAccount, useApiQuery, useOrganization } from '../session';
import { DiscardEntrySheet } from './DiscardEntrySheet';
import { getEditRoute } from './editRoute';
import { FailureNotice } from './FailureNotice';
import { QueueBadge } from './QueueBadge';

export function UnsentEntryCard({ entry }: { entry: QueuedEntry }): ReactNode {
  const { t } = useTranslation(['offline', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { organizationId, state } = entry;
  const isInActiveOrganization = organizationId === useOrganization().id;
  const membership = useAccount().memberships.find(({ orgId }) => orgId === organizationId);
  const voyage = useApiQuery('/api/v1/voyages/{voyage_id}', {
    path: { voyage_id: entry.voyageId },
    enabled: isInActiveOrganization,
  });
  const ownerName = isInActiveOrganization
    ? voyage.data?.vessel.name
    : membership?.organization.name;
  const isEditable = state.status === 'failed' && state.failure.isEditable;

  function editEntry(): void {
    const { name, params } = getEditRoute(entry);
    navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="label">
          {[t(`kinds.${entry.item.kind}`), ownerName].filter(Boolean).join(' · ')}
        </Text>
        <QueueBadge entry={entry} />
      </Row>
      <Row>
        <Stack gap="none" fill>
          <Text variant="cardTitle">{entry.label}</Text>
          <Text variant="caption">{t('savedAt', { time: format.dateTime(entry.createdAt) })}</Text>
          {isEditable && !isInActiveOrganization && membership && (
            <Text variant="caption">{t('switchToEdit', { name: ownerName })}</Text>
          )}
        </Stack>
        {state.status === 'pending' && (
          <IconButton
            icon={Trash}
            label={t('common:actions.discard')}
            onPress={() => setIsDiscarding(true)}
          />
        )}
      </Row>
      <FailureNotice entry={entry} onEdit={isInActiveOrganization ? editEntry : undefined} />
      {isDiscarding && <DiscardEntrySheet entry={entry} onClose={() => setIsDiscarding(false)} />}
    </Card>
  );
}
