import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '../../../core/format/formatter';
import { useFormat } from '../../../i18n/useFormat';
import { Row, Stack, Text } from '../../../ui';
import { useFormatEstimatedTonnes } from '../FuelFigures';
import { useLiveEstimates, type PlanControl } from './usePlanForm';

export function LiveTotals({ control }: { control: PlanControl }): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const formatTonnes = useFormatEstimatedTonnes();
  const { distanceNm, durationH, fuel } = useLiveEstimates(control);
  const shortageT = -(fuel?.bunkerLeftT ?? 0);
  const isShort = shortageT > 0;
  const totals = [
    { label: t('distance'), value: format.distance(distanceNm) },
    {
      label: t('duration'),
      value: durationH === null ? MISSING_VALUE : format.duration(durationH),
    },
    {
      label: t(isShort ? 'fuel.totalShort' : 'fuel.total'),
      value: fuel ? formatTonnes(isShort ? shortageT : fuel.fuelT) : MISSING_VALUE,
      tone: isShort ? ('warning' as const) : undefined,
    },
  ];
  return (
    <Row justify="space-between" align="flex-end" wrap>
      {totals.map(({ label, value, tone }) => (
        <Stack key={label} gap="none">
          <Text variant="label" tone={tone}>
            {label}
          </Text>
          <Text variant="cardTitle" tone={tone} tabular>
            {value}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
