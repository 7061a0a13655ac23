import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, useTheme } from './theme';

/** The window width, in points at normal text size, that one step's name needs. */
const MIN_STEP_WIDTH = 70;

interface StepBarProps {
  steps: readonly string[];
  /** Earlier steps are drawn as complete; `steps.length` completes them all. */
  currentIndex: number;
}

export function StepBar({ steps, currentIndex }: StepBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const doNamesFit = width / fontScale / steps.length >= MIN_STEP_WIDTH;
  const namedIndex = Math.min(currentIndex, steps.length - 1);
  const summary = t('stepProgress', {
    position: namedIndex + 1,
    total: steps.length,
    name: steps[namedIndex],
  });

  function getBarColor(index: number): string {
    if (index === currentIndex) return colors.primaryText;
    return index < currentIndex ? colors.text : colors.track;
  }

  return (
    <Stack accessible role="progressbar" aria-label={summary} gap="sm">
      <Row gap="xs" align="flex-start">
        {steps.map((name, index) => (
          <Stack key={name} gap="sm" fill>
            <View
              style={{
                height: 5,
                borderRadius: radius.full,
                backgroundColor: getBarColor(index),
              }}
            />
            {doNamesFit && (
              <Text
                variant="footnote"
                tone={index === namedIndex ? 'neutral' : 'secondary'}
                weight={index === namedIndex ? 'semibold' : 'regular'}
                style={{ fontSize: 11 }}
              >
                {name}
              </Text>
            )}
          </Stack>
        ))}
      </Row>
      {!doNamesFit && (
        <Text variant="footnote" tone="neutral" weight="semibold">
          {summary}
        </Text>
      )}
    </Stack>
  );
}
