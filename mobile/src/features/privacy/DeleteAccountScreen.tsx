import Archive from 'lucide-react-native/icons/archive';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import {
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  Section,
} from '../../ui';
import { useUnsentEntries } from '../offline/useQueue';
import { useIsOnline, useUser } from '../session';
import { DepartureCard } from './DepartureCard';
import { ExportDataRow } from './ExportDataRow';
import { useDeletionPreview, useRequestDeletion } from './queries';

const CONSEQUENCES = [
  { key: 'access', icon: LogOut, tone: 'error' },
  { key: 'erasure', icon: Trash, tone: 'error' },
  { key: 'retention', icon: Archive, tone: 'neutral' },
  { key: 'cancellation', icon: Undo2, tone: 'neutral' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  return (
    <QueryScreen query={useDeletionPreview()} title={t('deletion.title')}>
      {(preview) => <DeletionForm preview={preview} />}
    </QueryScreen>
  );
}

function DeletionForm({ preview }: { preview: Schema<'DeletionPreviewResponse'> }): ReactNode {
  const { t } = useTranslation('privacy');
  const { email } = useUser();
  const isOnline = useIsOnline();
  const requestDeletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const [successorIds, setSuccessorIds] = useState<Record<string, string | undefined>>({});
  const days = preview.gracePeriodDays;

  function confirmDeletion(): void {
    requestDeletion.mutate(Object.values(successorIds).filter((id) => id !== undefined));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} subtitle={email} />}
      footer={
        <>
          {!isOnline && <Notice message={t('deletion.offline')} />}
          <Button
            variant="danger"
            label={t('deletion.action')}
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <UnsentEntriesWarning />
      <ListGroup>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`consequences.${key}.title`, { days })}
            subtitle={t(`consequences.${key}.detail`, { days })}
          />
        ))}
      </ListGroup>
      {preview.departures.length > 0 && (
        <Section variant="label" title={t('deletion.organizations')}>
          {preview.departures.map((departure) => (
            <DepartureCard
              key={departure.orgId}
              departure={departure}
              successorId={successorIds[departure.orgId]}
              onChangeSuccessor={(id) =>
                setSuccessorIds({ ...successorIds, [departure.orgId]: id })
              }
            />
          ))}
        </Section>
      )}
      <ListGroup>
        <ExportDataRow />
      </ListGroup>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmDeletion}
        title={t('confirmation.title')}
        message={t('confirmation.message', { email, days })}
        confirmLabel={t('confirmation.action')}
        cancelLabel={t('confirmation.cancel')}
        loading={requestDeletion.isPending}
        error={requestDeletion.error}
      >
        {preview.departures
          .filter(({ outcome, orgId }) => outcome !== 'unchanged' && !successorIds[orgId])
          .map(({ orgId, organizationName }) => (
            <Notice
              key={orgId}
              tone="warning"
              message={t('confirmation.noAdmin', { name: organizationName })}
            />
          ))}
        <UnsentEntriesWarning />
      </ConfirmSheet>
    </Screen>
  );
}

function UnsentEntriesWarning(): ReactNode {
  const { t } = useTranslation('privacy');
  const count = useUnsentEntries().length;
  if (count === 0) return null;
  return <Notice tone="warning" lead={t('unsent.lead', { count })} message={t('unsent.message')} />;
}
