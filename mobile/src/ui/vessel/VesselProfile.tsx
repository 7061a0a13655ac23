import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { fitSegments } from '../fitSegments';
import { fonts, useTheme } from '../theme';
import {
  CargoHeaps,
  ContainerStacks,
  DeckCranes,
  HatchCovers,
  TankerPiping,
  type DeckProps,
} from './decks';
import { divideSpan, HOLD_HEIGHT, HOLD_TOP, VIEW_HEIGHT, VIEW_WIDTH, type Span } from './geometry';
import { ShipHull, TugAndBargeHull } from './hulls';

export type VesselProfileType = 'bulk' | 'tanker' | 'container' | 'general' | 'tug_barge';

interface Drawing {
  Hull: ComponentType;
  Deck: ComponentType<DeckProps>;
  area: Span;
  defaultHoldCount: number;
}

const SHIP = { Hull: ShipHull, area: { x: 62, width: 226 } };
const DRAWINGS: Record<VesselProfileType, Drawing> = {
  bulk: { ...SHIP, Deck: HatchCovers, defaultHoldCount: 5 },
  tanker: { ...SHIP, Deck: TankerPiping, defaultHoldCount: 6 },
  container: { ...SHIP, Deck: ContainerStacks, defaultHoldCount: 3 },
  general: { ...SHIP, Deck: DeckCranes, defaultHoldCount: 3 },
  tug_barge: {
    Hull: TugAndBargeHull,
    Deck: CargoHeaps,
    area: { x: 98, width: 210 },
    defaultHoldCount: 3,
  },
};
const HOLD_NUMBER_HEIGHT = 16;
const MAX_WIDTH = 480;

export interface HoldFill {
  /** The share of the hold's capacity, from 0 to 1. */
  fraction: number;
  color: string;
}

interface VesselProfileProps {
  type: VesselProfileType;
  /** Defaults to the length of `holdFills`, or to a typical count for `type`; so does 0. */
  holdCount?: number;
  /** The cargo in each hold from the bottom up. Index 0 is hold 1, at the bow. */
  holdFills?: readonly (readonly HoldFill[])[];
  showHoldNumbers?: boolean;
  /** Defaults to the parent's width. */
  width?: number;
  /** The accessible name. Without it the drawing is hidden from screen readers. */
  label?: string;
}

export function VesselProfile({
  type,
  holdFills,
  holdCount = holdFills?.length ?? 0,
  showHoldNumbers,
  width,
  label,
}: VesselProfileProps): ReactNode {
  const { colors } = useTheme();
  const { Hull, Deck, area, defaultHoldCount } = DRAWINGS[type];
  const holds = divideSpan(area, holdCount > 0 ? holdCount : defaultHoldCount);
  const viewHeight = VIEW_HEIGHT + (showHoldNumbers ? HOLD_NUMBER_HEIGHT : 0);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="img"
      aria-label={label}
      style={{
        width: width ?? '100%',
        maxWidth: MAX_WIDTH,
        aspectRatio: VIEW_WIDTH / viewHeight,
        alignSelf: 'center',
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${viewHeight}`}>
        <Deck area={area} holds={holds} />
        <Hull />
        {holds.map((hold, holdIndex) => (
          <G key={hold.x}>
            <Rect
              {...hold}
              y={HOLD_TOP}
              height={HOLD_HEIGHT}
              rx={type === 'tanker' && !holdFills ? 8 : 2}
              fill={colors.hullDetail}
            />
            {fitSegments(holdFills?.[holdIndex] ?? []).map(
              ({ start, fraction, color }, fillIndex) => (
                <Rect
                  key={fillIndex}
                  {...hold}
                  y={HOLD_TOP + HOLD_HEIGHT * (1 - start - fraction)}
                  height={HOLD_HEIGHT * fraction}
                  rx={2}
                  fill={color}
                />
              ),
            )}
            {showHoldNumbers && (
              <SvgText
                x={hold.x + hold.width / 2}
                y={viewHeight - 2}
                textAnchor="middle"
                fontFamily={fonts.semibold}
                fontSize={11}
                fill={colors.secondaryText}
              >
                {String(holdIndex + 1)}
              </SvgText>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
