import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { Notice } from '../../../ui';
import type { Booking } from '../queries';
import { useTimeLeft } from '../useTimeLeft';

function DepositCountdown({ role, dueAt }: { role: Booking['role']; dueAt: string }): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const timeLeft = useTimeLeft(dueAt);
  if (!timeLeft) return <Notice tone="error" icon={Timer} message={t('deadline.passed')} />;
  return (
    <Notice
      tone="warning"
      icon={Timer}
      lead={t(`notices.countdown.${role}`, { timeLeft })}
      message={t('notices.countdown.consequence', {
        day: format.day(dueAt, undefined, { showWeekday: true }),
        time: format.time(dueAt),
      })}
    />
  );
}

/** Says what happens next, or why the booking ended. */
export function BookingNotice({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const { status, role, endReason, cancellationProposedBy, depositDueAt } = booking;
  const names = { shipper: booking.shipper.name, carrier: booking.carrier.name };
  const remark = booking.remark ? t('notices.remark', { remark: booking.remark }) : '';

  if (endReason) {
    const lead = t(`endReasons.${endReason}`, names);
    return (
      <Notice tone={status === 'rejected' ? 'error' : 'neutral'} lead={lead} message={remark} />
    );
  }
  if (cancellationProposedBy) {
    const lead = t('notices.cancellationProposed', { name: names[cancellationProposedBy] });
    return <Notice tone="warning" lead={lead} message={remark || t('notices.needsAgreement')} />;
  }
  if (status === 'confirmed' && depositDueAt) {
    return <DepositCountdown role={role} dueAt={depositDueAt} />;
  }
  if (status === 'requested') {
    return <Notice icon={Hourglass} message={t(`notices.requested.${role}`, names)} />;
  }
  if (status === 'deposit_paid') {
    return <Notice tone="success" icon={ShieldCheck} message={t('notices.secured')} />;
  }
  return null;
}
