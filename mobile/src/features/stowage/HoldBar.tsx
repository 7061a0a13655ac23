import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { CapacityBar, Row, Stack, Text } from '../../ui';
import type { HoldPlan } from './plan';

/** `emptyLabel` replaces the names of the cargo if the hold has none. */
export function HoldBar({ hold, emptyLabel }: { hold: HoldPlan; emptyLabel: string }): ReactNode {
  const { t } = useTranslation('stowage');
  const format = useFormat();
  const { number, capacityT, stowedT, segments } = hold;
  const title = t('hold', { number });
  const contents = segments
    .map(({ name, tonnes }) => (segments.length > 1 ? `${name} ${format.tonnes(tonnes)}` : name))
    .join(', ');
  return (
    <Stack gap="sm">
      <Row align="flex-start" wrap style={styles.header}>
        <Stack style={styles.title}>
          <Text variant="bodyStrong">
            {title} <Text variant="caption">{contents || emptyLabel}</Text>
          </Text>
        </Stack>
        <Text variant="bodySmall" tone="secondary">
          <Text
            variant="bodySmall"
            weight="semibold"
            tone={stowedT > capacityT ? 'error' : 'neutral'}
          >
            {format.number(stowedT, { maxDecimals: 3 })}
          </Text>
          {` / ${format.tonnes(capacityT)}`}
        </Text>
      </Row>
      <CapacityBar label={title} segments={segments} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
