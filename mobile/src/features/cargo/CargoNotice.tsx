import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Notice } from '../../ui';
import type { CargoOrder } from './queries';

function getNoticeReason(order: CargoOrder) {
  if (!order.isOwn || order.isOnMarket) return null;
  if (order.status === 'draft') return 'draft';
  if (order.allowedActions.includes('repost')) return 'unbooked';
  if (order.status !== 'open' || order.visibility === 'private') return null;
  return order.organization.isVerified ? 'expired' : 'unverified';
}

/** Tells the shipper why tonnes that are not booked cannot be found on the Market. */
export function CargoNotice({ order }: { order: CargoOrder }): ReactNode {
  const { t } = useTranslation('cargo', { keyPrefix: 'notices' });
  const tonnes = useFormat().tonnes(order.remainingT);
  const reason = getNoticeReason(order);
  return (
    reason && (
      <Notice
        tone={reason === 'draft' ? 'info' : 'warning'}
        lead={t(`${reason}.lead`, { tonnes })}
        message={t(`${reason}.message`)}
      />
    )
  );
}
