/** Each report's route, and the start of its file name. */
export const REPORTS = {
  confirmation: {
    url: '/api/v1/bookings/{booking_id}/confirmation.pdf',
    fileStem: 'booking-confirmation',
  },
  laytime: { url: '/api/v1/bookings/{booking_id}/laytime.pdf', fileStem: 'laytime-statement' },
  freight: {
    url: '/api/v1/bookings/{booking_id}/freight-statement.pdf',
    fileStem: 'freight-statement',
  },
  sof: { url: '/api/v1/voyages/{voyage_id}/sof.pdf', fileStem: 'statement-of-facts' },
  tally: { url: '/api/v1/voyages/{voyage_id}/tally.pdf', fileStem: 'tally-report' },
  stowage: { url: '/api/v1/voyages/{voyage_id}/stowage.pdf', fileStem: 'stowage-plan' },
} as const;

export type ReportKind = keyof typeof REPORTS;

const MAX_SUBJECT_LENGTH = 40;

/** `subject` is user text, so the characters that file systems or URIs reserve are replaced. */
export function buildFileName(kind: ReportKind, subject: string): string {
  const safeSubject = Array.from(subject.replace(/[\s/\\:*?"<>|#%]+/g, '-'))
    .slice(0, MAX_SUBJECT_LENGTH)
    .join('');
  return `${REPORTS[kind].fileStem}-${safeSubject}.pdf`;
}
