import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWaitingOrganizations } from '../features/organizations/useWaitingOrganizations';
import { useOrganization } from '../features/session';
import {
  Avatar,
  Dot,
  Icon,
  MAX_CONTENT_WIDTH,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../ui';
import { OpenDrawerContext } from './AppDrawer';
import { features } from './features';

function SwitcherButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation(['app', 'home']);
  const { colors } = useTheme();
  const { name } = useOrganization();
  const isOtherWaiting = useWaitingOrganizations().length > 0;
  const label = t('drawer.open', { name });
  return (
    <Touchable
      aria-label={isOtherWaiting ? `${label}. ${t('home:otherOrganizationsWaiting')}` : label}
      onPress={onPress}
      style={[styles.switcher, { backgroundColor: colors.mutedSurface }]}
    >
      <Avatar name={name} size={32} variant="inverse" />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {isOtherWaiting && <Dot color={colors.primaryText} />}
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}

export function TabHeader(): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const openDrawer = useContext(OpenDrawerContext);
  return (
    <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Row style={styles.header}>
        <View style={styles.leading}>{openDrawer && <SwitcherButton onPress={openDrawer} />}</View>
        {features.map(({ HeaderButton }, index) => HeaderButton && <HeaderButton key={index} />)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  leading: { flex: 1, flexDirection: 'row' },
  switcher: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radius.full,
  },
  name: { flexShrink: 1 },
});
