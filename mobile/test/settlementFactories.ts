import type { Statement } from '../src/features/settlement/queries';

export function buildStatementEvent(
  overrides: Partial<Statement['history'][number]> = {},
): Statement['history'][number] {
  return {
    id: 'event-1',
    kind: 'issued',
    role: 'carrier',
    revision: 1,
    loadedT: 1000,
    demurrageAmount: '3500.00',
    despatchAmount: '0.00',
    amount: '21500.00',
    remark: null,
    at: '2027-03-01T12:00:00Z',
    ...overrides,
  };
}

/** The issued statement of `buildBooking`, as the shipper's admin sees it. */
export function buildStatement(overrides: Partial<Statement> = {}): Statement {
  return {
    id: 'statement-1',
    bookingId: 'booking-1',
    reference: 'KW-27-0142',
    shipperName: 'Granaria Trading',
    carrierName: 'Heron Bulk Lines',
    status: 'issued',
    revision: 1,
    role: 'shipper',
    allowedActions: ['pay', 'dispute'],
    issuedAt: '2027-03-01T12:00:00Z',
    paidAt: null,
    isPaidOutside: false,
    currency: 'USD',
    rate: '20.00',
    bookedT: 1000,
    loadedT: 1000,
    tonnesSource: 'tally',
    laytimeSource: 'sof',
    freightAmount: '20000.00',
    demurrageAmount: '3500.00',
    despatchAmount: '0.00',
    depositAmount: '2000.00',
    totalAmount: '21500.00',
    payer: 'shipper',
    payableAmount: '21500.00',
    depositHeldAmount: '2000.00',
    depositRefundableAmount: '0.00',
    depositRefundedAmount: '0.00',
    depositReleasedAmount: '0.00',
    depositReleaseAt: '2027-03-08T12:00:00Z',
    history: [buildStatementEvent()],
    ...overrides,
  };
}
