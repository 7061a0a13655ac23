import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '../../ui';
import { usePermission } from '../session';
import { ActionRow } from './ActionRow';
import type { HomeAction } from './queries';

const COLLAPSED_ROW_COUNT = 3;

export function ActionsSection({ actions }: { actions: readonly HomeAction[] }): ReactNode {
  const { t } = useTranslation('home');
  const [isExpanded, setIsExpanded] = useState(false);
  // Every role that can be asked to act has this permission.
  const canAct = usePermission('operate');
  if (!canAct) return null;

  const toggle = {
    label: t(isExpanded ? 'actions.collapse' : 'actions.expand', { total: actions.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  const visibleActions = isExpanded ? actions : actions.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section
      title={t('actions.title')}
      action={actions.length > COLLAPSED_ROW_COUNT ? toggle : undefined}
    >
      <ListGroup>
        {visibleActions.map((action) => (
          <ActionRow key={`${action.kind}-${action.recordId}`} action={action} />
        ))}
        {actions.length === 0 && (
          <ListRow
            icon={Check}
            tone="success"
            title={t('actions.emptyTitle')}
            subtitle={t('actions.emptyMessage')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
