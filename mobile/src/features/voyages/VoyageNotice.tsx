import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import type { Voyage } from './queries';

function getOffMarketReason(voyage: Voyage) {
  const { status } = voyage;
  if (voyage.isOnMarket) return null;
  if (!voyage.isOwn) return voyage.isFollowing ? null : 'unavailable';
  if (status === 'draft' || status === 'closed') return status;
  if (status !== 'published') return null;
  if (voyage.freeT === 0) return 'full';
  if (!voyage.organization.isVerified) return 'unverified';
  return 'expired';
}

/** Explains why a voyage that has not sailed is off the Market. */
export function VoyageNotice({ voyage }: { voyage: Voyage }): ReactNode {
  const { t } = useTranslation('voyages', { keyPrefix: 'notices' });
  const reason = getOffMarketReason(voyage);
  return reason && <Notice lead={t(`${reason}.lead`)} message={t(`${reason}.message`)} />;
}
