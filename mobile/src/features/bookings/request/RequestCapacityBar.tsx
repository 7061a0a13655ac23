import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { CapacityBar } from '../../../ui';
import { getFreeTonnes, type BookingTarget } from './bookingTarget';

export function RequestCapacityBar({
  target,
  quantityT = 0,
}: {
  target: BookingTarget;
  quantityT?: number;
}): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'request' });
  const format = useFormat();
  const capacityT = target.voyage?.capacityT ?? target.vessel.dwt;
  const freeT = getFreeTonnes(target);
  const leftT = new Big(freeT).minus(quantityT).toNumber();
  return (
    <CapacityBar
      label={t('capacity')}
      segments={[
        { fraction: 1 - freeT / capacityT },
        { fraction: Math.min(quantityT, freeT) / capacityT, tone: 'brand' },
      ]}
      startCaption={t('free', { quantity: format.tonnes(freeT) })}
      endCaption={
        leftT < 0
          ? t('tooMuch', { quantity: format.tonnes(-leftT) })
          : t('leftAfter', { quantity: format.tonnes(leftT) })
      }
    />
  );
}
