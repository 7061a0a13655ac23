import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, spacing } from './theme';

/** The header does not scroll, so it grows less than the content. */
const MAX_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Defaults to the navigator's `goBack`. Without either, there is no back button. */
  onBack?: () => void;
}

/** Unlike `canGoBack()`, also correct for a screen that is mounted together with the one below it. */
function useHasScreenBelow(): boolean {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const subscribe = useCallback(
    (listener: () => void) => navigation?.addListener('state', listener) ?? (() => {}),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const state = navigation?.getState();
    return state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  });
}

export function ScreenHeader({ title, subtitle, trailing, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const hasScreenBelow = useHasScreenBelow();
  const goBack = onBack ?? (hasScreenBelow ? () => navigation?.goBack() : undefined);
  return (
    <Row style={styles.header}>
      {goBack && <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={goBack} />}
      <Stack gap="none" fill>
        {title ? (
          <Text
            variant="section"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing ? (
        <Row wrap justify="flex-end" style={styles.trailing}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET + 2 * spacing.sm,
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  trailing: { maxWidth: '45%' },
});
