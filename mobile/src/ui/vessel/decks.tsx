import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { getCategoryColor, useTheme } from '../theme';
import { DECK_Y, divideSpan, type Span } from './geometry';

export interface DeckProps {
  area: Span;
  holds: readonly Span[];
}

const CONTAINER_TIER_COUNTS = [2, 3, 4, 4, 3, 4, 4, 4, 3];
const CONTAINER_HEIGHT = 7;

export function HatchCovers({ holds }: DeckProps): ReactNode {
  const { colors } = useTheme();
  return holds.map(({ x, width }) => (
    <Rect
      key={x}
      x={x + width * 0.13}
      y={DECK_Y - 4.5}
      width={width * 0.74}
      height={4.5}
      rx={1.5}
      fill={colors.deckFitting}
    />
  ));
}

export function TankerPiping({ area, holds }: DeckProps): ReactNode {
  const { colors } = useTheme();
  const centerX = area.x + area.width / 2;
  return (
    <G
      stroke={colors.deckFitting}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    >
      <Path d={`M47 32H${area.x + area.width}v7M312 32V16m-4 5h8`} />
      {holds.map(({ x, width }) => (
        <Path
          key={x}
          d={`M${x + width / 2 - 5} 39.5a5 4 0 0 1 10 0Zm5-4v-3`}
          fill={colors.deckFitting}
        />
      ))}
      <Path d={`M${centerX - 14} 32V14l30 6v4`} />
      <Path d={`M${centerX - 6} 31v-5m7 5v-5m7 5v-5`} stroke={colors.primary} strokeWidth={3} />
    </G>
  );
}

export function ContainerStacks({ area }: DeckProps): ReactNode {
  const { colors } = useTheme();
  const palette = [
    colors.primary,
    colors.deckFitting,
    getCategoryColor(1),
    colors.deckFitting,
    getCategoryColor(0),
  ];
  return divideSpan(area, CONTAINER_TIER_COUNTS.length).map(({ x, width }, bayIndex) =>
    Array.from({ length: CONTAINER_TIER_COUNTS[bayIndex] ?? 0 }, (_, tierIndex) => (
      <Rect
        key={`${bayIndex}-${tierIndex}`}
        x={x}
        y={DECK_Y - (tierIndex + 1) * (CONTAINER_HEIGHT + 1)}
        width={width}
        height={CONTAINER_HEIGHT}
        rx={1}
        fill={palette[(bayIndex * 2 + tierIndex * (1 + (bayIndex % 3))) % palette.length]}
      />
    )),
  );
}

export function DeckCranes(props: DeckProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <HatchCovers {...props} />
      {divideSpan(props.area, 3).map(({ x }) => (
        <G key={x}>
          <Path
            d={`M${x + 2} 24l50-17`}
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Path d={`M${x} 12l52-5v14`} stroke={colors.deckFitting} strokeWidth={1} fill="none" />
          <Rect x={x + 49.5} y={20} width={5} height={4} rx={1} fill={colors.deckFitting} />
          <Path d={`M${x - 4.5} 41V28h-2V15l3-4h5l3 8v9h-2v13Z`} fill={colors.hull} />
        </G>
      ))}
    </>
  );
}

export function CargoHeaps({ holds }: DeckProps): ReactNode {
  const { colors } = useTheme();
  return holds.map(({ x, width }) => (
    <Path
      key={x}
      d={`M${x} ${DECK_Y}l${width * 0.38} -13q${width * 0.12} -4 ${width * 0.24} 0l${width * 0.38} 13Z`}
      fill={colors.deckFitting}
    />
  ));
}
