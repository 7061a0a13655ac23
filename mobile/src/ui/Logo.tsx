import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';

import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';

interface LogoProps {
  size?: number;
  wordmark?: 'none' | 'below' | 'beside';
}

export function Logo({ size = 64, wordmark = 'none' }: LogoProps): ReactNode {
  const { t } = useTranslation();
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Stack
      accessible
      role="img"
      aria-label={t('appName')}
      align="center"
      style={wordmark === 'beside' && { flexDirection: 'row' }}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={primary} />
        <Path
          d="M29 9h6v5h7a2 2 0 0 1 2 2v10.5L32 22l-12 4.5V16a2 2 0 0 1 2-2h7Z"
          fill={onPrimary}
          opacity={0.72}
        />
        <Path d="M31 25.5 13 32.3 19.5 46H31ZM33 25.5l18 6.8L44.5 46H33Z" fill={onPrimary} />
        <Path
          d="M12 52q5-3.5 10 0t10 0 10 0 10 0"
          fill="none"
          stroke={onPrimary}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      {wordmark !== 'none' && (
        <Text weight="bold" style={{ letterSpacing: 1.6, textTransform: 'uppercase' }}>
          {t('appName')}
        </Text>
      )}
    </Stack>
  );
}
