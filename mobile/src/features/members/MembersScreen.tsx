import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ForbiddenScreen,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../ui';
import { getPagedItems, useOrganization, usePermission } from '../session';
import { InvitationCard } from './InvitationCard';
import { MemberRow } from './MemberRow';
import { useInvitations, useMembers } from './queries';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation('members');
  return usePermission('administer') ? <MemberLists /> : <ForbiddenScreen title={t('title')} />;
}

function MemberLists(): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { name } = useOrganization();
  const members = useMembers();
  const invitations = useInvitations();
  const [tab, setTab] = useState<'members' | 'invitations'>('members');
  const invitationCount = getPagedItems(invitations).length;
  const total = `${invitationCount}${invitations.hasNextPage ? '+' : ''}`;

  const tabControl = (
    <SegmentedControl
      options={[
        { value: 'members', label: t('tabs.members') },
        {
          value: 'invitations',
          label: invitationCount > 0 ? t('tabs.invitedTotal', { total }) : t('tabs.invited'),
        },
      ]}
      value={tab}
      onChange={setTab}
    />
  );
  const inviteButton = (
    <Button
      icon={UserPlus}
      label={t('invite.title')}
      onPress={() => navigation.navigate('InviteMember')}
    />
  );

  // The row keys stop the list from recycling a row's open sheet for another record.
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('title')} subtitle={name} />}
      footer={inviteButton}
    >
      {tab === 'members' ? (
        <PagedList
          key={tab}
          query={members}
          variant="row"
          header={tabControl}
          keyExtractor={({ id }) => id}
          renderItem={(member) => <MemberRow key={member.id} member={member} />}
          onRefresh={invitations.refetch}
          // The list always contains the user.
          empty={null}
        />
      ) : (
        <PagedList
          key={tab}
          query={invitations}
          header={tabControl}
          keyExtractor={({ id }) => id}
          renderItem={(invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          )}
          onRefresh={members.refetch}
          empty={
            <EmptyState
              icon={Mail}
              title={t('invitation.emptyTitle')}
              message={t('invitation.emptyMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}
