import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { VESSEL_TYPES } from '../market';

export type VesselType = Schema<'VesselType'>;

export function useVesselTypeOptions(): { value: VesselType; label: string }[] {
  const { t } = useTranslation('fleet');
  return VESSEL_TYPES.map((value) => ({ value, label: t(`shortTypes.${value}`) }));
}
