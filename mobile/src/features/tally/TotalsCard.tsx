import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MISSING_VALUE } from '../../core/format/formatter';
import { Card, Divider, Row, SegmentedControl, Stack, Text } from '../../ui';
import { DIRECTIONS, sumSubtotals, type Tally, type Totals } from './totals';
import { useTallyLabels } from './useTallyLabels';

const GROUPINGS = ['holdId', 'bookingId'] as const;
/** The window width, in points at normal text size, that three columns need. */
const MIN_TABLE_WIDTH = 300;

export function TotalsCard({ tally }: { tally: Tally }): ReactNode {
  const { t } = useTranslation('tally');
  const { options } = useTallyLabels(tally);
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('holdId');
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TABLE_WIDTH;
  const groups = options[grouping]
    .filter(({ value }) => tally.subtotals.some((subtotal) => subtotal[grouping] === value))
    .map((option) => ({
      ...option,
      totals: sumSubtotals(tally.subtotals, { [grouping]: option.value }),
    }));

  return (
    <Card gap="md" testID="tally-totals">
      <SegmentedControl
        options={GROUPINGS.map((value) => ({ value, label: t(`totals.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
      <Row>
        {!isStacked && <Stack style={styles.titleColumn} />}
        {DIRECTIONS.map((direction) => (
          <Stack key={direction} fill>
            <Text variant="label" align="right">
              {t(`totals.${direction}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      {groups.map(({ value, ...group }) => (
        <TotalsRow key={value} {...group} tally={tally} isStacked={isStacked} />
      ))}
      <Divider />
      <TotalsRow
        isTotal
        tally={tally}
        label={t('totals.total')}
        totals={sumSubtotals(tally.subtotals)}
        isStacked={isStacked}
      />
    </Card>
  );
}

interface TotalsRowProps {
  tally: Tally;
  label: string;
  description?: string;
  totals: Totals;
  /** Gives the figures the whole width, below the label. */
  isStacked: boolean;
  isTotal?: boolean;
}

function TotalsRow({
  tally,
  label,
  description,
  totals,
  isStacked,
  isTotal,
}: TotalsRowProps): ReactNode {
  const { formatAmount } = useTallyLabels(tally);

  const title = (
    <Text variant="bodySmall" weight="semibold">
      {label}
    </Text>
  );
  // A booking, which has a description, is too long for the first column.
  const isTitleAbove = isStacked || description !== undefined;

  return (
    <Stack gap="none">
      {isTitleAbove && title}
      {description && <Text variant="footnote">{description}</Text>}
      <Row align="flex-start">
        {!isStacked && <Stack style={styles.titleColumn}>{!isTitleAbove && title}</Stack>}
        {DIRECTIONS.map((direction) => {
          const { tonnes, pieces } = totals[direction];
          return (
            <Stack key={direction} gap="none" fill>
              <Text variant="bodySmall" weight={isTotal ? 'bold' : undefined} align="right" tabular>
                {tonnes || pieces ? formatAmount(tonnes ? { tonnes } : { pieces }) : MISSING_VALUE}
              </Text>
              {tonnes > 0 && pieces > 0 && (
                <Text variant="footnote" align="right" tabular>
                  {formatAmount({ pieces })}
                </Text>
              )}
            </Stack>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ titleColumn: { flex: 0.8 } });
