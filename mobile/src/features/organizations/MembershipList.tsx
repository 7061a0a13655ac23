import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, radius, spacing, StatusPill, Text, useTheme } from '../../ui';
import { useAccount, useOrganization } from '../session';
import { useWaitingOrganizations } from './useWaitingOrganizations';

/** The organization switcher's list. */
export function MembershipList({
  onSelect,
}: {
  onSelect: (organizationId: string) => void;
}): ReactNode {
  const { t } = useTranslation('organizations');
  const { t: tHome } = useTranslation('home');
  const { tones } = useTheme();
  const { memberships } = useAccount();
  const activeId = useOrganization().id;
  const waitingOrganizations = useWaitingOrganizations();

  return (
    <View>
      <Text variant="label" role="heading" style={styles.heading}>
        {t('switcher.title')}
      </Text>
      {memberships.map(({ organization: { id, name, type }, role }) => {
        const isActive = id === activeId;
        const count = waitingOrganizations.find((waiting) => waiting.id === id)?.unreadCount ?? 0;
        return (
          <View key={id} style={[styles.row, isActive && { backgroundColor: tones.brand.tint }]}>
            <ListRow
              title={name}
              subtitle={`${t(`types.${type}`)} · ${t(`roles.${role}`)}`}
              leading={<Avatar name={name} size={36} variant={isActive ? 'brand' : 'muted'} />}
              value={
                count > 0 && (
                  <StatusPill tone="brand" label={tHome('organizationUnread', { count })} />
                )
              }
              selected={isActive || undefined}
              chevron={false}
              onPress={() => onSelect(id)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  row: { paddingHorizontal: spacing.sm, borderRadius: radius.card },
});
