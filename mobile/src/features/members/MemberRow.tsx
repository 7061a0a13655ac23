import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Avatar, ConfirmSheet, ListRow, StatusPill } from '../../ui';
import { useOrganization, useUser } from '../session';
import { useChangeRole, useRemoveMember, type Member } from './queries';
import { RoleList } from './RoleList';

type MemberAction = Member['allowedActions'][number];

const ACTION_ICONS = { change_role: UserCog, remove: UserMinus };

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['members', 'organizations', 'common']);
  const isSelf = member.userId === useUser().id;
  const organization = useOrganization().name;
  const [openSheet, setOpenSheet] = useState<'menu' | MemberAction>();
  const [selectedRole, setSelectedRole] = useState(member.role);
  const changeRole = useChangeRole(member.id);
  const removeMember = useRemoveMember(member.id);
  const name = member.displayName || member.email;

  function openMenu(): void {
    changeRole.reset();
    removeMember.reset();
    setSelectedRole(member.role);
    setOpenSheet('menu');
  }

  // The menu reports its closing after the next sheet has opened.
  const closeSheet = (sheet: typeof openSheet) => (): void =>
    setOpenSheet((current) => (current === sheet ? undefined : current));

  return (
    <>
      <ListRow
        leading={<Avatar name={name} variant={isSelf ? 'inverse' : 'muted'} />}
        title={isSelf ? t('you', { name }) : name}
        subtitle={member.email}
        trailing={
          <StatusPill
            label={t(`organizations:roles.${member.role}`)}
            tone={member.role === 'admin' ? 'info' : 'neutral'}
          />
        }
        chevron={member.allowedActions.length > 0}
        onPress={member.allowedActions.length > 0 ? openMenu : undefined}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet('menu')}
        title={name}
        subtitle={member.email}
        actions={member.allowedActions.map((action) => ({
          label: t(`actions.${action}`),
          icon: ACTION_ICONS[action],
          destructive: action === 'remove',
          onPress: () => setOpenSheet(action),
        }))}
      />
      <ConfirmSheet
        visible={openSheet === 'change_role'}
        onClose={closeSheet('change_role')}
        onConfirm={() => changeRole.mutate(selectedRole, { onSuccess: closeSheet('change_role') })}
        title={t('role.title', { name })}
        message={t(isSelf ? 'role.ownMessage' : 'role.message')}
        confirmLabel={t('common:actions.save')}
        disabled={selectedRole === member.role}
        loading={changeRole.isPending}
        error={changeRole.error}
      >
        <RoleList value={selectedRole} onChange={setSelectedRole} />
      </ConfirmSheet>
      <ConfirmSheet
        destructive
        visible={openSheet === 'remove'}
        onClose={closeSheet('remove')}
        onConfirm={() => removeMember.mutate(undefined, { onSuccess: closeSheet('remove') })}
        title={t('remove.title', { name })}
        message={t('remove.message', { organization })}
        confirmLabel={t('common:actions.remove')}
        loading={removeMember.isPending}
        error={removeMember.error}
      />
    </>
  );
}
