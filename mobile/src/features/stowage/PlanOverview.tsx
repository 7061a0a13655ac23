import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { Card, Legend, Notice, VesselProfile } from '../../ui';
import type { Plan } from './plan';

interface PlanOverviewProps {
  vesselType: Schema<'VesselType'>;
  plan: Plan;
}

/** The vessel with its filled holds, and the legend. */
export function PlanDrawing({ vesselType, plan }: PlanOverviewProps): ReactNode {
  const { t } = useTranslation('stowage');
  const format = useFormat();
  return (
    <Card gap="md">
      <VesselProfile
        type={vesselType}
        holdFills={plan.holds.map(({ segments }) => segments)}
        showHoldNumbers={plan.holds.every(({ number }, index) => number === index + 1)}
        label={t('drawing')}
      />
      {plan.bookings.length > 0 && (
        <Legend
          items={plan.bookings.map(({ name, stowedT, color }) => ({
            label: `${name} ${format.tonnes(stowedT)}`,
            color,
          }))}
        />
      )}
    </Card>
  );
}

/** A warning for each booking whose stowed tonnes differ from its quantity. */
export function PlanWarnings({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('stowage');
  const format = useFormat();
  return plan.bookings
    .filter(({ unstowedT }) => unstowedT !== 0)
    .map(({ id, name, unstowedT, quantityT }) => (
      <Notice
        key={id}
        tone="warning"
        lead={t(unstowedT > 0 ? 'warnings.unstowed' : 'warnings.excess', {
          name,
          tonnes: format.tonnes(Math.abs(unstowedT)),
        })}
        message={t('warnings.booked', { tonnes: format.tonnes(quantityT) })}
      />
    ));
}
