import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { ListGroup, ListRow } from '../../ui';
import { ROLES } from './roles';

interface RoleListProps {
  value: string;
  onChange: (role: Schema<'Role'>) => void;
}

export function RoleList({ value, onChange }: RoleListProps): ReactNode {
  const { t } = useTranslation(['members', 'organizations']);
  return (
    <ListGroup>
      {ROLES.map((role) => (
        <ListRow
          key={role}
          title={t(`organizations:roles.${role}`)}
          subtitle={t(`roleDescriptions.${role}`)}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </ListGroup>
  );
}
