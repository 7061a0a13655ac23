import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from './theme';

interface ChipRowProps {
  children: ReactNode;
  wrap?: boolean;
  /** Starts scrolled to the last chip. */
  startsAtEnd?: boolean;
  role?: 'tablist';
}

/** Chips in one line that scrolls to the screen's edges, or in several lines if `wrap` is set. */
export function ChipRow({ children, wrap, startsAtEnd, role }: ChipRowProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  if (wrap)
    return (
      <View role={role} style={styles.wrapping}>
        {children}
      </View>
    );
  return (
    <ScrollView
      ref={scrollView}
      role={role}
      horizontal
      onContentSizeChange={() => {
        if (startsAtEnd) scrollView.current?.scrollToEnd({ animated: false });
      }}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
