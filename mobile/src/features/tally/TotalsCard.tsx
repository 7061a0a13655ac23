import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Row, SegmentedControl, Stack, Text } from '../../ui';
import { DIRECTIONS, sumSubtotals, type Tally, type Totals } from './totals';
import { useTallyLabels } from './useTallyLabels';

const GROUPINGS = ['holdId', 'bookingId'] as const;

export function TotalsCard({ tally }: { tally: Tally }): ReactNode {
  const { t } = useTranslation('tally');
  const { options } = useTallyLabels(tally);
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('holdId');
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
        <Stack fill />
        {DIRECTIONS.map((direction) => (
          <Stack key={direction} fill>
            <Text variant="label" align="right">
              {t(`totals.${direction}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      {groups.map(({ value, label, description, totals }) => (
        <TotalsRow key={value} tally={tally} label={label} caption={description} totals={totals} />
      ))}
      <Divider />
      <TotalsRow
        isTotal
        tally={tally}
        label={t('totals.total')}
        totals={sumSubtotals(tally.subtotals)}
      />
    </Card>
  );
}

interface TotalsRowProps {
  tally: Tally;
  label: string;
  caption?: string;
  totals: Totals;
  isTotal?: boolean;
}

function TotalsRow({ tally, label, caption, totals, isTotal }: TotalsRowProps): ReactNode {
  const { formatAmount } = useTallyLabels(tally);
  const variant = isTotal ? 'cardTitle' : 'bodySmall';
  return (
    <Row align="flex-start">
      <Stack gap="none" fill>
        <Text variant={variant} weight="semibold">
          {label}
        </Text>
        {caption && <Text variant="footnote">{caption}</Text>}
      </Stack>
      {DIRECTIONS.map((direction) => {
        const { tonnes, pieces } = totals[direction];
        return (
          <Stack key={direction} gap="none" fill>
            <Text variant={variant} align="right" tabular>
              {tonnes || pieces ? formatAmount(tonnes ? { tonnes } : { pieces }) : '–'}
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
  );
}
