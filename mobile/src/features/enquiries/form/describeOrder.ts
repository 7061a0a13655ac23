import type { Formatter } from '../../../core/format/formatter';
import type { CargoOrderListItem } from '../../cargo';

type Itinerary = Pick<
  CargoOrderListItem,
  'loadPortDetails' | 'dischargePortDetails' | 'laycanStart' | 'laycanEnd'
>;

/** Returns the ports and the laycan: `Santos–Rotterdam, 3–9 Feb`. */
export function describeItinerary(itinerary: Itinerary, format: Formatter): string {
  const dates = format.dateRange(itinerary.laycanStart, itinerary.laycanEnd);
  return `${itinerary.loadPortDetails.name}–${itinerary.dischargePortDetails.name}, ${dates}`;
}

export function describeOrder(
  order: CargoOrderListItem,
  format: Formatter,
): { label: string; description: string } {
  return {
    label: `${order.commodity} · ${format.tonnes(order.remainingT)}`,
    description: describeItinerary(order, format),
  };
}

/** Returns the interpolation values of a suggested first message. */
export function buildMessageValues(
  order: CargoOrderListItem,
  format: Formatter,
): { quantity: string; commodity: string; itinerary: string } {
  return {
    quantity: format.tonnes(order.remainingT),
    commodity: order.commodity,
    itinerary: describeItinerary(order, format),
  };
}
