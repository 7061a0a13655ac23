import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Dot } from './Dot';
import { Row } from './Row';
import { StackedRoute } from './StackedRoute';
import { Text } from './Text';
import { useTheme } from './theme';

/** Approximate widths in points, used to choose the layout before it is measured. */
const NAME_CHARACTER_WIDTH = 9;
const MIDDLE_CHARACTER_WIDTH = 7;
const MARGINS_AND_MARKERS_WIDTH = 130;
/** Names estimated at up to this share of the free width still fit, or wrap once. */
const MAX_NAMES_WIDTH_RATIO = 1.1;
/** Larger captions do not fit on one line. */
const MAX_FONT_SCALE = 1.4;

export interface RouteLineProps {
  origin: string;
  destination: string;
  /** Text on the line, such as the distance. It moves between the captions if the names are long. */
  middle?: string;
  originCaption?: string;
  destinationCaption?: string;
}

export function RouteLine(props: RouteLineProps): ReactNode {
  const { origin, destination, middle = '', originCaption, destinationCaption } = props;
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const freeWidth = (width - MARGINS_AND_MARKERS_WIDTH) / fontScale;
  const namesWidth = (origin.length + destination.length) * NAME_CHARACTER_WIDTH;
  if (
    namesWidth > freeWidth * MAX_NAMES_WIDTH_RATIO ||
    (fontScale > MAX_FONT_SCALE && originCaption)
  )
    return <StackedRoute {...props} />;

  const doesMiddleFit = namesWidth + middle.length * MIDDLE_CHARACTER_WIDTH <= freeWidth;
  const line = <View style={[styles.line, { backgroundColor: colors.inputBorder }]} />;
  const middleText = middle ? (
    <Text variant="footnote" align="center">
      {middle}
    </Text>
  ) : null;
  return (
    <View>
      <Row>
        <Text variant="bodyStrong">{origin}</Text>
        <Row gap="xs" style={styles.connector}>
          <Dot color={colors.positiveMark} />
          {line}
          {doesMiddleFit && middleText && (
            <>
              {middleText}
              {line}
            </>
          )}
          <Dot color={colors.primaryText} />
        </Row>
        <Text variant="bodyStrong" align="right">
          {destination}
        </Text>
      </Row>
      <Row justify="space-between" align="flex-start">
        <Text variant="footnote">{originCaption}</Text>
        {!doesMiddleFit && middleText}
        <Text variant="footnote" align="right">
          {destinationCaption}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { flexGrow: 1 },
  line: { flexGrow: 1, minWidth: 4, height: 1 },
});
