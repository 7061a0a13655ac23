import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, StatusPill } from '../../ui';
import { useUser } from '../session';
import { MemberSheet } from './MemberSheet';
import type { Member } from './queries';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['members', 'organizations']);
  const isSelf = member.userId === useUser().id;
  const [isEditing, setIsEditing] = useState(false);
  const name = member.displayName || member.email;
  const isEditable = member.allowedActions.length > 0;

  return (
    <>
      <ListRow
        leading={<Avatar name={name} variant={isSelf ? 'inverse' : 'muted'} />}
        title={isSelf ? t('you', { name }) : name}
        subtitle={member.email}
        value={
          <StatusPill
            label={t(`organizations:roles.${member.role}`)}
            tone={member.role === 'admin' ? 'info' : 'neutral'}
          />
        }
        chevron={isEditable}
        onPress={isEditable ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <MemberSheet
          member={member}
          name={name}
          isSelf={isSelf}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
