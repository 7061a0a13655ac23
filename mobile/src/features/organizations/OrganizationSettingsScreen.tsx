import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../core/money';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import {
  ActionSheet,
  Avatar,
  ConfirmSheet,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../ui';
import { useMembership, usePermission } from '../session';
import { VerificationStatusPill } from '../verification';
import { useSetDefaultWallet } from '../wallet';
import { useLeaveOrganization } from './queries';

export function OrganizationSettingsScreen({
  navigation,
}: ScreenProps<'OrganizationSettings'>): ReactNode {
  const { t } = useTranslation(['organizations', 'members', 'fields']);
  const format = useFormat();
  const { organization, role } = useMembership();
  const { name, type, country, verificationStatus, defaultCurrency } = organization;
  const canAdminister = usePermission('administer');
  const setDefaultWallet = useSetDefaultWallet();
  const leave = useLeaveOrganization();
  const [openSheet, setOpenSheet] = useState<'currency' | 'leave'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Stack align="center" gap="sm" padding="sm">
        <Avatar name={name} size={64} variant="inverse" />
        <Text variant="section" align="center">
          {name}
        </Text>
        <Text variant="caption" align="center">
          {`${t(`types.${type}`)} · ${format.country(country)}`}
        </Text>
      </Stack>
      <ListGroup>
        <ListRow
          icon={BadgeCheck}
          title={t('settings.verification')}
          value={<VerificationStatusPill status={verificationStatus} />}
          chevron
          onPress={() => navigation.navigate('Verification')}
        />
        {canAdminister && (
          <ListRow
            icon={Building}
            title={t('settings.details')}
            subtitle={t('settings.detailsSummary')}
            onPress={() => navigation.navigate('OrganizationForm')}
          />
        )}
        {canAdminister && (
          <ListRow
            icon={Users}
            title={t('members:title')}
            subtitle={t('settings.membersSummary')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        <ListRow
          icon={Coins}
          title={t('settings.currency')}
          subtitle={`${defaultCurrency} · ${t(`fields:currencies.${defaultCurrency}`)}`}
          disabled={setDefaultWallet.isPending}
          onPress={canAdminister ? () => setOpenSheet('currency') : undefined}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('settings.role', { role: t(`roles.${role}`) })}
          subtitle={t(`members:roleDescriptions.${role}`)}
        />
        <ListRow
          destructive
          icon={LogOut}
          title={t('leave.action')}
          chevron={false}
          onPress={() => {
            leave.reset();
            setOpenSheet('leave');
          }}
        />
      </ListGroup>
      <ActionSheet
        visible={openSheet === 'currency'}
        onClose={closeSheet}
        title={t('settings.currency')}
        subtitle={t('settings.currencyExplanation')}
        actions={CURRENCIES.map((currency) => ({
          label: currency,
          subtitle: t(`fields:currencies.${currency}`),
          selected: currency === defaultCurrency,
          onPress: () => setDefaultWallet.mutate(currency),
        }))}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'leave'}
        onClose={closeSheet}
        onConfirm={() => leave.mutate()}
        title={t('leave.title', { name })}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        loading={leave.isPending}
        error={leave.error}
      />
    </Screen>
  );
}
