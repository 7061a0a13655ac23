import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { StatGrid } from '../../ui';
import type { Vessel } from './queries';

export function VesselSpecifications({ vessel }: { vessel: Vessel }): ReactNode {
  const { t } = useTranslation('fleet');
  const format = useFormat();

  function formatOptional<Value>(value: Value | null, formatValue: (value: Value) => string) {
    return value === null ? t('detail.notStated') : formatValue(value);
  }

  return (
    <StatGrid
      stats={[
        { label: t('detail.dwt'), value: format.tonnes(vessel.dwt) },
        { label: t('fields.loa'), value: formatOptional(vessel.loa, format.metres) },
        { label: t('fields.beam'), value: formatOptional(vessel.beam, format.metres) },
        { label: t('fields.draft'), value: formatOptional(vessel.draft, format.metres) },
        { label: t('fields.builtYear'), value: formatOptional(vessel.builtYear, String) },
        { label: t('fields.flag'), value: formatOptional(vessel.flag, format.country) },
      ]}
    />
  );
}
