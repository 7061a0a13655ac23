import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, ErrorNotice, Sheet, Stack, Text } from '../../ui';
import { useOrganization } from '../session';
import { useChangeRole, useRemoveMember, type Member } from './queries';
import { RoleList } from './RoleList';

interface MemberSheetProps {
  member: Member;
  name: string;
  isSelf: boolean;
  onClose: () => void;
}

/** Changes a member's role, or removes the member. Open while it is mounted. */
export function MemberSheet({ member, name, isSelf, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const organization = useOrganization().name;
  const [selectedRole, setSelectedRole] = useState(member.role);
  const [isRemoving, setIsRemoving] = useState(false);
  const changeRole = useChangeRole(member.id);
  const removeMember = useRemoveMember(member.id);

  if (isRemoving) {
    return (
      <ConfirmSheet
        destructive
        visible
        onClose={onClose}
        onConfirm={() => removeMember.mutate(undefined, { onSuccess: onClose })}
        title={t('remove.title', { name })}
        message={t('remove.message', { organization })}
        confirmLabel={t('common:actions.remove')}
        loading={removeMember.isPending}
        error={removeMember.error}
      />
    );
  }
  return (
    <Sheet
      visible
      onClose={onClose}
      dismissible={!changeRole.isPending}
      title={name}
      subtitle={member.email}
    >
      <RoleList value={selectedRole} onChange={setSelectedRole} />
      <Text variant="caption">{t(isSelf ? 'role.ownMessage' : 'role.message')}</Text>
      <ErrorNotice error={changeRole.error} />
      <Stack gap="sm">
        <Button
          label={t('role.change')}
          disabled={selectedRole === member.role}
          loading={changeRole.isPending}
          onPress={() => changeRole.mutate(selectedRole, { onSuccess: onClose })}
        />
        {member.allowedActions.includes('remove') && (
          <Button
            variant="muted"
            icon={UserMinus}
            label={t('remove.action')}
            disabled={changeRole.isPending}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
