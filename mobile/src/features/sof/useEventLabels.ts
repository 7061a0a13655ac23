import { useTranslation } from 'react-i18next';

import type { SofRow } from './rows';
import type { OrderConflict } from './sequence';

interface EventLabels {
  getTitle(event: Pick<SofRow, 'type' | 'reason'>): string;
  describeConflict(conflict: OrderConflict): string;
}

export function useEventLabels(): EventLabels {
  const { t } = useTranslation('sof');
  return {
    getTitle: ({ type, reason }) => (reason ? t(`stoppages.${reason}`) : t(`types.${type}`)),
    describeConflict: ({ first, second }) =>
      t(first.portCall === second.portCall ? 'warnings.order' : 'warnings.beforeDeparture', {
        first: t(`types.${first.type}`),
        second: t(`types.${second.type}`),
      }),
  };
}
