import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { Notice } from '../../../ui';
import { compareWithVoyage, type BookingTarget, type CargoOrder } from './bookingTarget';

/** Warns when the ports or dates of `order` are not those of the voyage. */
export function DifferenceNotice({
  target,
  order,
}: {
  target: BookingTarget;
  order: CargoOrder;
}): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'request.differences' });
  const format = useFormat();
  const { isSameLoadPort, isSameDischargePort, doDatesOverlap } = compareWithVoyage(target, order);
  const differences = [
    !(isSameLoadPort && isSameDischargePort) &&
      t('ports', {
        loadPort: order.loadPortDetails.name,
        dischargePort: order.dischargePortDetails.name,
      }),
    !doDatesOverlap && t('dates', { dates: format.dateRange(order.laycanStart, order.laycanEnd) }),
  ].filter(Boolean);
  if (differences.length === 0) return null;
  return (
    <Notice
      tone="warning"
      lead={t('lead')}
      message={[...differences, t('consequence')].join(' ')}
    />
  );
}
