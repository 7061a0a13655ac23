import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill, type Tone } from '../../ui';
import type { Enquiry } from './queries';

const TONES = {
  open: 'warning',
  quoted: 'info',
  declined: 'error',
  closed: 'neutral',
  agreed: 'success',
} satisfies Record<string, Tone>;

export function EnquiryStatusPill({
  enquiry,
}: {
  enquiry: Pick<Enquiry, 'status' | 'bookingId'>;
}): ReactNode {
  const { t } = useTranslation('enquiries');
  const status = enquiry.bookingId ? 'agreed' : enquiry.status;
  return <StatusPill label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
