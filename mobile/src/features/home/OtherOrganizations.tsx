import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { Avatar, ListGroup, ListRow, Section, StatusPill } from '../../ui';
import { useWaitingOrganizations } from '../organizations/useWaitingOrganizations';
import { useSessionActions } from '../session';

/** Lists the user's other organizations that have unread notifications. A row switches to one. */
export function OtherOrganizations(): ReactNode {
  const { t } = useTranslation('home');
  const { haptics } = usePlatform();
  const { switchOrganization } = useSessionActions();
  const organizations = useWaitingOrganizations();
  if (organizations.length === 0) return null;

  return (
    <Section title={t('otherOrganizations')}>
      <ListGroup>
        {organizations.map(({ id, name, unreadCount }) => (
          <ListRow
            key={id}
            title={name}
            leading={<Avatar name={name} variant="muted" />}
            value={
              <StatusPill tone="brand" label={t('organizationUnread', { count: unreadCount })} />
            }
            onPress={() => {
              haptics.playSelection();
              switchOrganization(id);
            }}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
