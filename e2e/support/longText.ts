import type { Schema } from '../../mobile/src/core/api/types';
import { createOrganization, createUser } from './actors';
import type { Trade } from './bookings';
import { createVessel } from './fleet';

export const LONG_VESSEL_NAME = 'Stella Maris Transatlantic Endeavour II';
export const LONG_COMMODITY = 'Hot-rolled galvanized steel coils and wire rod in bundles';

const ITINERARY = {
  loadPort: 'BRSFS',
  dischargePort: 'DEWVN',
  laycanStart: '2090-12-27',
  laycanEnd: '2091-01-06',
};
const TERMS = { quantityT: 164_250.125, packaging: 'breakbulk', currency: 'IDR' } as const;

/** Creates a requested booking, and listings, whose names and amounts are unusually long. */
export async function createLongTextBooking(): Promise<
  Trade & { booking: Schema<'BookingResponse'> }
> {
  const carrier = await createOrganization({
    type: 'owner',
    name: 'Norddeutsche Massengut Schiffahrtsgesellschaft mbH & Co. KG',
    admin: await createUser('Maximiliane-Friederike von Hohenstein'),
  });
  const shipper = await createOrganization({
    type: 'shipper',
    name: 'Companhia Siderúrgica e Exportadora do Vale do Paranapanema S.A.',
  });
  const vessel = await createVessel(carrier, { name: LONG_VESSEL_NAME, dwt: 208_400, flag: 'VC' });
  const { id: voyage_id } = await carrier.api.post('/api/v1/voyages', {
    body: {
      ...ITINERARY,
      vesselId: vessel.id,
      capacityT: 200_000,
      ratePerT: '587500.00',
      currency: TERMS.currency,
    },
  });
  const { id: cargo_order_id } = await shipper.api.post('/api/v1/cargo-orders', {
    body: {
      ...ITINERARY,
      ...TERMS,
      commodity: LONG_COMMODITY,
      targetRate: '560000.00',
      visibility: 'market',
    },
  });
  const [voyage, order] = await Promise.all([
    carrier.api.post('/api/v1/voyages/{voyage_id}/publish', { path: { voyage_id } }),
    shipper.api.post('/api/v1/cargo-orders/{cargo_order_id}/open', { path: { cargo_order_id } }),
  ]);
  const booking = await shipper.api.post('/api/v1/bookings', {
    body: { voyageId: voyage.id, cargoOrderId: order.id, quantityT: 120_500.5 },
  });
  return { carrier, shipper, voyage, order, booking };
}
