export { useCargoOrder, type CargoOrder, type CargoOrderListItem } from './queries';
