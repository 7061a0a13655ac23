export { useCargoOrder, useCargoOrders, type CargoOrder, type CargoOrderListItem } from './queries';
