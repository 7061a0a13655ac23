import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

function Windows({ x, y, count }: { x: number; y: number; count: number }): ReactNode {
  const { colors } = useTheme();
  return Array.from({ length: count }, (_, index) => (
    <Rect key={index} x={x + index * 5.5} y={y} width={3.5} height={3} fill={colors.onPrimary} />
  ));
}

export function ShipHull(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={22} y={6} width={9} height={13} rx={1} fill={colors.primary} />
      <Path d="M18 41V17h28v24ZM14 41V25h32v16Z" fill={colors.hull} />
      <Windows x={21} y={21} count={4} />
      <Path d="M3 40h292l7-7h25l-14.5 43H10.5Q3 68 3 58Z" fill={colors.hull} />
      <Path d="M9.6 75H312.8l-2 6q-2 6-9 6H30q-12-3-20.4-12Z" fill={colors.primary} />
    </>
  );
}

export function TugAndBargeHull(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={23} y={38} width={8} height={16} rx={1} fill={colors.primary} />
      <Path d="M52 26V12m-5 5h10" stroke={colors.deckFitting} strokeWidth={1.5} />
      <Path d="M18 63V50h20V37l-2-11h30l-3 11v26Z" fill={colors.hull} />
      <Windows x={41} y={30} count={4} />
      <Path d="M3 62h42q22 0 39-10l-5 24H7Z" fill={colors.hull} />
      <Path d="M6.7 75h72.5Q76 87 62 87H20Q9 85 6.7 75Z" fill={colors.primary} />
      {[18, 34, 50, 66].map((centerX) => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={68}
          r={3}
          fill="none"
          stroke={colors.deckFitting}
          strokeWidth={2}
        />
      ))}
      <Path d="M82 56h10" stroke={colors.deckFitting} strokeWidth={3} />
      <Path d="M90 40h237v18l-14 18H90Z" fill={colors.hull} />
      <Path d="M90 75h223.8l-10 12H96q-6 0-6-6Z" fill={colors.primary} />
    </>
  );
}
