import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ForbiddenScreen,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../ui';
import { usePermission } from '../session';
import { useVoyage } from '../voyages/queries';
import { CreateLinkSheet } from './CreateLinkSheet';
import { useRevokeTrackingLink, useTrackingLinks, type TrackingLink } from './queries';

function LinkCard({ link }: { link: TrackingLink }): ReactNode {
  const { t } = useTranslation('tracking', { keyPrefix: 'links' });
  const format = useFormat();
  const revokeLink = useRevokeTrackingLink();
  const [isRevoking, setIsRevoking] = useState(false);
  const { id, label, expiresAt } = link;

  function closeSheet(): void {
    setIsRevoking(false);
    revokeLink.reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={label}
          subtitle={t('expires', { time: format.dateTime(expiresAt) })}
          trailing={
            <IconButton
              icon={Trash}
              label={t('revokeLabel', { label })}
              onPress={() => setIsRevoking(true)}
            />
          }
        />
      </ListGroup>
      <ConfirmSheet
        destructive
        visible={isRevoking}
        title={t('revokeTitle')}
        message={t('revokeMessage', { label })}
        confirmLabel={t('revoke')}
        loading={revokeLink.isPending}
        error={revokeLink.error}
        onClose={closeSheet}
        onConfirm={() => revokeLink.mutate(id, { onSuccess: closeSheet })}
      />
    </>
  );
}

function LinkList({ voyageId }: { voyageId: string }): ReactNode {
  const { t } = useTranslation('tracking', { keyPrefix: 'links' });
  const query = useTrackingLinks(voyageId);
  const voyage = useVoyage(voyageId).data;
  const hasEnded = voyage?.status === 'completed' || voyage?.status === 'cancelled';
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('title')} subtitle={voyage?.vessel.name} />}
      footer={
        query.data &&
        !hasEnded && <Button label={t('create')} onPress={() => setIsCreating(true)} />
      }
    >
      <PagedList
        query={query}
        header={<Notice message={t('intro')} />}
        keyExtractor={({ id }) => id}
        renderItem={(link) => <LinkCard key={link.id} link={link} />}
        empty={
          <EmptyState
            icon={Link}
            title={t('emptyTitle')}
            message={t(hasEnded ? 'endedMessage' : 'emptyMessage')}
          />
        }
      />
      <CreateLinkSheet
        voyageId={voyageId}
        visible={isCreating}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}

export function TrackingLinksScreen({ route }: ScreenProps<'TrackingLinks'>): ReactNode {
  const { t } = useTranslation('tracking', { keyPrefix: 'links' });
  const canOperate = usePermission('operate');
  return canOperate ? (
    <LinkList voyageId={route.params.voyageId} />
  ) : (
    <ForbiddenScreen title={t('title')} />
  );
}
