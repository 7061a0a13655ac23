import type { Schema } from '../../mobile/src/core/api/types';
import { createOrganization, type Member } from './actors';
import { createVessel } from './fleet';
import { fundWallet } from './wallet';

const DAY_MS = 86_400_000;

export interface Trade {
  carrier: Member;
  shipper: Member;
  voyage: Schema<'VoyageResponse'>;
  order: Schema<'CargoOrderResponse'>;
}

function formatDateIn(days: number): string {
  return new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);
}

/** Creates a published voyage of 5,000 t at 20.00, and another organization's order of 1,000 t. */
export async function createTrade(
  overrides: Partial<Schema<'VoyageRequest'>> = {},
): Promise<Trade> {
  const carrier = await createOrganization({ type: 'owner', name: 'Petrel Bulk' });
  const shipper = await createOrganization({ type: 'shipper', name: 'Campo Grain' });
  const vessel = await createVessel(carrier, { listed: true });
  const itinerary = {
    loadPort: 'BRSSZ',
    dischargePort: 'NLRTM',
    laycanStart: formatDateIn(30),
    laycanEnd: formatDateIn(35),
  };
  const { id: voyage_id } = await carrier.api.post('/api/v1/voyages', {
    body: { ...itinerary, vesselId: vessel.id, capacityT: 5000, ratePerT: '20.00', ...overrides },
  });
  const { id: cargo_order_id } = await shipper.api.post('/api/v1/cargo-orders', {
    body: { ...itinerary, commodity: 'Soybeans', quantityT: 1000, packaging: 'bulk' },
  });
  const [voyage, order] = await Promise.all([
    carrier.api.post('/api/v1/voyages/{voyage_id}/publish', { path: { voyage_id } }),
    shipper.api.post('/api/v1/cargo-orders/{cargo_order_id}/open', { path: { cargo_order_id } }),
  ]);
  return { carrier, shipper, voyage, order };
}

/** Books the order of `createTrade`. The deposit is 2,000.00, and paying it empties the wallet. */
export async function createBooking(
  status: 'requested' | 'confirmed' | 'deposit_paid' = 'requested',
  voyageOverrides?: Partial<Schema<'VoyageRequest'>>,
): Promise<Trade & { booking: Schema<'BookingResponse'> }> {
  const trade = await createTrade(voyageOverrides);
  const { carrier, shipper, voyage, order } = trade;
  let booking = await shipper.api.post('/api/v1/bookings', {
    body: { voyageId: voyage.id, cargoOrderId: order.id, quantityT: order.quantityT },
  });
  const path = { booking_id: booking.id };
  if (status !== 'requested') {
    booking = await carrier.api.post('/api/v1/bookings/{booking_id}/confirm', { path });
  }
  if (status === 'deposit_paid') {
    await fundWallet(shipper, booking.depositAmount, booking.currency);
    booking = await shipper.api.post('/api/v1/bookings/{booking_id}/pay-deposit', { path });
  }
  return { ...trade, booking };
}
