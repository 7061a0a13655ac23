import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Dot } from './Dot';
import type { RouteLineProps } from './RouteLine';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text, typography } from './Text';
import { spacing, useTheme } from './theme';

/** The layout of `RouteLine` for names that do not fit side by side. */
export function StackedRoute(props: RouteLineProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const markerStyle = [styles.marker, { height: typography.bodyStrong.lineHeight * fontScale }];
  const originDetails = [props.originCaption, props.middle].filter(Boolean);
  return (
    <View>
      <Row align="stretch">
        <Stack gap="none" align="center">
          <View style={markerStyle}>
            <Dot color={colors.positiveMark} />
          </View>
          <View style={[styles.line, { backgroundColor: colors.inputBorder }]} />
        </Stack>
        <Stack gap="none" fill style={styles.origin}>
          <Text variant="bodyStrong">{props.origin}</Text>
          <Row wrap gap="none" style={{ columnGap: spacing.md }}>
            {originDetails.map((detail) => (
              <Text key={detail} variant="footnote">
                {detail}
              </Text>
            ))}
          </Row>
        </Stack>
      </Row>
      <Row align="flex-start">
        <View style={markerStyle}>
          <Dot color={colors.primaryText} />
        </View>
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{props.destination}</Text>
          {props.destinationCaption ? (
            <Text variant="footnote">{props.destinationCaption}</Text>
          ) : null}
        </Stack>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { justifyContent: 'center' },
  line: { flex: 1, width: 1 },
  origin: { paddingBottom: spacing.xs },
});
