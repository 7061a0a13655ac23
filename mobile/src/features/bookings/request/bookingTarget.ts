import type { Schema } from '../../../core/api/types';

export type CargoOrder = Schema<'CargoOrderListItem'>;

/** What a request books: space on `voyage`, or the whole of `vessel` if there is no voyage. */
export interface BookingTarget {
  vessel: Schema<'VesselSummary'>;
  carrier: Schema<'OrganizationSummary'>;
  voyage?: Schema<'VoyageResponse'>;
  /** Where and when the vessel is open, if there is no voyage. */
  availability?: readonly Schema<'AvailabilityResponse'>[];
}

export type BookingTerms = Pick<Schema<'BookingResponse'>, 'rate' | 'currency' | 'depositPct'> &
  Partial<Pick<Schema<'BookingResponse'>, 'laytimeTerms' | 'otherTerms'>>;

export function getFreeTonnes({ vessel, voyage }: BookingTarget): number {
  return voyage?.freeT ?? vessel.dwt;
}

export function getDefaultQuantity(target: BookingTarget, order: CargoOrder): number {
  return Math.min(order.remainingT, getFreeTonnes(target));
}

export function compareWithVoyage(
  { voyage }: BookingTarget,
  order: CargoOrder,
): { isSameLoadPort: boolean; isSameDischargePort: boolean; doDatesOverlap: boolean } {
  const { loadPort, dischargePort, laycanStart, laycanEnd } = voyage ?? order;
  return {
    isSameLoadPort: order.loadPort === loadPort,
    isSameDischargePort: order.dischargePort === dischargePort,
    doDatesOverlap: order.laycanStart <= laycanEnd && order.laycanEnd >= laycanStart,
  };
}

/** Each criterion outweighs all later ones together. */
function scoreFit(target: BookingTarget, order: CargoOrder): number {
  const { isSameLoadPort, isSameDischargePort, doDatesOverlap } = compareWithVoyage(target, order);
  const windows = target.availability ?? [];
  const criteria = [
    (order.packaging === 'liquid') === (target.vessel.type === 'tanker'),
    isSameLoadPort,
    isSameDischargePort,
    doDatesOverlap,
    windows.some(
      (window) => order.laycanStart <= window.toDate && order.laycanEnd >= window.fromDate,
    ),
    windows.some((window) => window.openPort === order.loadPort),
    order.remainingT <= getFreeTonnes(target),
  ];
  return criteria.reduce((score, isMet) => 2 * score + Number(isMet), 0);
}

/** Returns `orders` with the best fit first. Equal fits keep their order. */
export function sortOrdersByFit(
  target: BookingTarget,
  orders: readonly CargoOrder[],
): CargoOrder[] {
  return [...orders].sort((first, second) => scoreFit(target, second) - scoreFit(target, first));
}
