import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing, useTheme, type Spacing } from './theme';
import { usePullToRefresh } from './usePullToRefresh';
import { useToastClearance } from './useToastClearance';

/** The element that every `Screen` renders below its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Fixed above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  /** Set to false when the content scrolls itself; the content then gets no padding. */
  scroll?: boolean;
  gap?: Spacing;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  testID?: string;
}

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  gap = 'lg',
  onRefresh,
  scrollRef,
  testID,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer ? footerHeight : 0);
  // The tab bar already covers the bottom safe area.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        { backgroundColor: colors.background, borderColor: colors.cardBorder },
      ]}
    >
      <View style={[styles.column, styles.footerContent]}>{footer}</View>
    </View>
  ) : null;

  return (
    <View
      testID={testID}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <View style={styles.column}>{header}</View>
      {banner}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={styles.grow}
          >
            <View style={[styles.column, styles.grow, styles.content, { gap: spacing[gap] }]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
            {footerView}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.column, styles.fill]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
