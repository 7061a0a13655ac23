import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';

export type VesselType = Schema<'VesselType'>;

export const VESSEL_TYPES = [
  'bulk',
  'tanker',
  'container',
  'general',
  'tug_barge',
] as const satisfies VesselType[];

export function useVesselTypeOptions(): { value: VesselType; label: string }[] {
  const { t } = useTranslation('fleet');
  return VESSEL_TYPES.map((value) => ({ value, label: t(`shortTypes.${value}`) }));
}
