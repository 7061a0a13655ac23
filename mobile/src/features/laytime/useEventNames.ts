import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';

/** Lists events under the names that the Statement of Facts gives them. */
export function useEventNames(): (types: readonly Schema<'SofEventType'>[]) => string {
  const { t } = useTranslation('sof');
  return (types) => types.map((type) => t(`types.${type}`)).join(', ');
}
