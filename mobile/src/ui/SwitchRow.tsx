import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

const DECORATIVE_PROPS = {
  'aria-hidden': true,
  inert: true,
  style: { pointerEvents: 'none' },
} as const;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch's touch target and its accessibility element. */
export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View {...DECORATIVE_PROPS}>
            <Switch value={value} color={colors.primary} />
          </View>
        }
      />
    </Touchable>
  );
}
