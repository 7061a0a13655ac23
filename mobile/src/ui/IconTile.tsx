import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useTheme, type Tone } from './theme';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tones[tone].tint,
      }}
    >
      <Icon icon={icon} tone={tone} size={size * 0.45} />
    </View>
  );
}
