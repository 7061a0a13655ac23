import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useIsInSheet } from './Sheet';
import { fonts, MIN_TOUCH_TARGET, radius, spacing, useTheme } from './theme';

interface SearchBarProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  /** An element beside the field, such as a filter button. */
  trailing?: ReactNode;
  autoFocus?: boolean;
}

export function SearchBar({ trailing, ...inputProps }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { SheetTextInput } = usePlatform();
  const Input = useIsInSheet() ? SheetTextInput : TextInput;
  return (
    <Row>
      <Row fill style={[styles.field, { backgroundColor: colors.mutedSurface }]}>
        <Icon icon={Search} tone="secondary" size={18} />
        <Input
          {...inputProps}
          role="searchbox"
          aria-label={inputProps.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, { color: colors.text }]}
        />
        {inputProps.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 14, borderRadius: radius.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
