import type { Schema } from '../src/core/api/types';

export function buildNotification(
  overrides: Partial<Schema<'NotificationResponse'>> = {},
): Schema<'NotificationResponse'> {
  return {
    id: 'notification-1',
    userId: 'user-1',
    orgId: 'org-1',
    kind: 'booking.confirmed',
    entityType: 'booking',
    entityId: 'booking-1',
    title: 'Booking confirmed',
    body: 'Heron Bulk Lines confirmed 1,000 t.',
    read: false,
    isSilent: false,
    at: new Date().toISOString(),
    ...overrides,
  };
}
