import type { useFormat } from '../../../i18n/useFormat';
import type { CargoOrderListItem } from '../../cargo';

type Format = ReturnType<typeof useFormat>;
type Itinerary = Pick<
  CargoOrderListItem,
  'loadPortDetails' | 'dischargePortDetails' | 'laycanStart' | 'laycanEnd'
>;

/** Returns the ports and the laycan: `Santos–Rotterdam, 3–9 Feb`. */
export function describeItinerary(itinerary: Itinerary, format: Format): string {
  const dates = format.dateRange(itinerary.laycanStart, itinerary.laycanEnd);
  return `${itinerary.loadPortDetails.name}–${itinerary.dischargePortDetails.name}, ${dates}`;
}

export function describeOrder(
  order: CargoOrderListItem,
  format: Format,
): { label: string; description: string } {
  return {
    label: `${order.commodity} · ${format.tonnes(order.remainingT)}`,
    description: describeItinerary(order, format),
  };
}

/** Returns the interpolation values of a suggested first message. */
export function buildMessageValues(
  order: CargoOrderListItem,
  format: Format,
): { quantity: string; commodity: string; itinerary: string } {
  return {
    quantity: format.tonnes(order.remainingT),
    commodity: order.commodity,
    itinerary: describeItinerary(order, format),
  };
}
