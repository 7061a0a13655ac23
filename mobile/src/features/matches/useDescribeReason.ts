import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import type { Match } from './queries';

type Reason = Match['reason'];

/** Returns a function that states a reason: "Open 310 nm away, arrives 2 days before laycan". */
export function useDescribeReason(): (reason: Reason) => string {
  const { t } = useTranslation('market', { keyPrefix: 'matches.reason' });
  const format = useFormat();

  function describePosition({ loadDistanceNm, dischargeDistanceNm }: Reason): string {
    const loadDistance = format.distance(loadDistanceNm);
    if (dischargeDistanceNm === null) {
      return loadDistanceNm ? t('openNearby', { distance: loadDistance }) : t('openAtPort');
    }
    if (dischargeDistanceNm === 0) {
      return loadDistanceNm ? t('loadsNearby', { distance: loadDistance }) : t('samePorts');
    }
    const dischargeDistance = format.distance(dischargeDistanceNm);
    return loadDistanceNm
      ? t('bothNearby', { loadDistance, dischargeDistance })
      : t('dischargesNearby', { distance: dischargeDistance });
  }

  function describeTiming({ loadDistanceNm, arrivalDate, daysBeforeLaycan }: Reason): string {
    const verb = loadDistanceNm ? 'arrives' : 'ready';
    return daysBeforeLaycan
      ? t(`${verb}Early`, { count: daysBeforeLaycan })
      : t(`${verb}InLaycan`, { date: format.date(arrivalDate) });
  }

  return (reason) =>
    t('sentence', { position: describePosition(reason), timing: describeTiming(reason) });
}
