import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Notice } from '../../ui';
import {
  findDiscrepancy,
  findUntalliedDirection,
  sumSubtotals,
  type Selection,
  type Tally,
} from './totals';
import { useTallyLabels } from './useTallyLabels';

/** One notice for each flagged booking, and one for the voyage if it has several bookings. */
export function DiscrepancyNotices({ tally }: { tally: Tally }): ReactNode {
  const { t } = useTranslation('tally');
  const format = useFormat();
  const { options, formatAmount } = useTallyLabels(tally);
  if (!tally.hasDischargeEnded) return null;

  const voyageScope = { value: undefined, label: t('discrepancy.voyage') };
  const scopes = [...options.bookingId, ...(tally.bookings.length > 1 ? [voyageScope] : [])];
  return scopes.map(({ value: bookingId, label: name }) => {
    const totals = sumSubtotals(tally.subtotals, { bookingId });
    const untalliedDirection = findUntalliedDirection(totals);
    if (bookingId && untalliedDirection) {
      const message = t(`discrepancy.untallied.${untalliedDirection}`, { name });
      return <Notice key={bookingId} tone="warning" message={message} />;
    }
    const discrepancy = findDiscrepancy(totals, tally.tolerancePct);
    if (!discrepancy) return null;
    const { unit, difference, differencePct } = discrepancy;
    const amount = formatAmount({ [unit]: Math.abs(difference) });
    const message = t('discrepancy.message', {
      // Rounded up, so that a flagged difference never reads as equal to the tolerance.
      share: format.percent(Math.ceil(+(Math.abs(differencePct) * 100).toFixed(6)) / 100),
      tolerance: format.percent(tally.tolerancePct),
    });
    return (
      <Notice
        key={bookingId ?? 'voyage'}
        tone="error"
        lead={t(difference < 0 ? 'discrepancy.short' : 'discrepancy.over', { name, amount })}
        message={message}
      />
    );
  });
}

interface LoadingWarningProps {
  tally: Tally;
  selection: Selection;
  hasSailed: boolean;
}

/** Warns before loading after the departure, or for a booking that is unpaid or cancelled. */
export function LoadingWarning({ tally, selection, hasSailed }: LoadingWarningProps): ReactNode {
  const { t } = useTranslation('tally');
  const booking = tally.bookings.find(({ id }) => id === selection.bookingId);
  if (selection.direction !== 'load') return null;
  if (booking?.status !== 'confirmed' && booking?.status !== 'cancelled') {
    return (
      hasSailed && (
        <Notice
          tone="warning"
          lead={t('warnings.sailed.lead')}
          message={t('warnings.sailed.message')}
        />
      )
    );
  }
  return (
    <Notice
      tone="warning"
      lead={t(`warnings.${booking.status}.lead`, { reference: booking.reference })}
      message={t(`warnings.${booking.status}.message`)}
    />
  );
}
