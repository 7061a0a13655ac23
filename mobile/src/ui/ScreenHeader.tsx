import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, spacing } from './theme';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Defaults to the navigator's `goBack`. Without either, there is no back button. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, trailing, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const goBack = onBack ?? (navigation?.canGoBack() ? () => navigation.goBack() : undefined);
  return (
    <Row style={styles.header}>
      {goBack && <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={goBack} />}
      <Stack gap="none" fill>
        {title ? (
          <Text variant="section" role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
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
