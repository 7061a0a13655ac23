import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountRow } from '../features/accounts/AccountRow';
import { MembershipList } from '../features/organizations/MembershipList';
import { useMembership, useSessionActions } from '../features/session';
import { usePlatform } from '../platform/PlatformContext';
import {
  Divider,
  hideToast,
  Icon,
  InverseSurface,
  Logo,
  spacing,
  Text,
  Touchable,
  type IconComponent,
} from '../ui';
import { getDrawerDestinations, type DrawerRouteName } from './destinations';

interface DrawerItemProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function DrawerItem({ icon, label, onPress }: DrawerItemProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Icon icon={icon} tone="secondary" />
      <Text weight="medium" style={styles.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DrawerContent({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('app');
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const membership = useMembership();
  const { switchOrganization } = useSessionActions();
  const { haptics } = usePlatform();

  /** Returns false if a form with unsaved changes kept its screen open. */
  function returnToTabs(): boolean {
    onClose();
    if (navigation.getState()?.index) navigation.dispatch(StackActions.popToTop());
    return !navigation.getState()?.index;
  }

  function openScreen(name: DrawerRouteName | 'OrganizationSetup'): void {
    if (returnToTabs()) navigation.navigate(name);
  }

  function selectOrganization(organizationId: string): void {
    if (!returnToTabs()) return;
    haptics.playSelection();
    hideToast();
    switchOrganization(organizationId);
  }

  return (
    <InverseSurface
      role="navigation"
      style={[
        styles.fill,
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={36} wordmark="beside" />
        </View>
        <MembershipList onSelect={selectOrganization} />
        <DrawerItem
          icon={Plus}
          label={t('drawer.createOrJoin')}
          onPress={() => openScreen('OrganizationSetup')}
        />
        <View style={styles.divider}>
          <Divider />
        </View>
        {getDrawerDestinations(membership).map(({ name, icon }) => (
          <DrawerItem
            key={name}
            icon={icon}
            label={t(`destinations.${name}`)}
            onPress={() => openScreen(name)}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <Divider />
        <AccountRow />
      </View>
    </InverseSurface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.md },
  brand: { alignItems: 'flex-start', padding: spacing.sm, marginBottom: spacing.md },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.md },
});
