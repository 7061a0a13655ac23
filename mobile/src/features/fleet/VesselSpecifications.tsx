import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { StatGrid, type Stat } from '../../ui';
import type { Vessel } from './queries';

/** Leaves out the particulars that the owner has not stated. */
export function VesselSpecifications({ vessel }: { vessel: Vessel }): ReactNode {
  const { t } = useTranslation('fleet');
  const format = useFormat();

  function buildStat<Value>(
    label: string,
    value: Value | null,
    formatValue: (value: Value) => string,
  ): Stat[] {
    return value === null ? [] : [{ label, value: formatValue(value) }];
  }

  return (
    <StatGrid
      stats={[
        { label: t('detail.dwt'), value: format.tonnes(vessel.dwt) },
        ...buildStat(t('fields.loa'), vessel.loa, format.metres),
        ...buildStat(t('fields.beam'), vessel.beam, format.metres),
        ...buildStat(t('fields.draft'), vessel.draft, format.metres),
        ...buildStat(t('fields.builtYear'), vessel.builtYear, String),
        ...buildStat(t('fields.flag'), vessel.flag, format.country),
      ]}
    />
  );
}
