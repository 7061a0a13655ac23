export { BookingCard } from './BookingCard';
export { BookingsSection } from './BookingsSection';
export { BookingStatusPill } from './BookingStatusPill';
export {
  useBooking,
  useBookings,
  useCacheBooking,
  type Booking,
  type BookingSummary,
} from './queries';
export { BookingRequestForm } from './request/BookingRequestForm';
export { sortOrdersByFit, type BookingTarget } from './request/bookingTarget';
export { ListingLoader } from './request/ListingLoader';
export { useOpenCargoOrders } from './request/useOpenCargoOrders';
export { TradeGuard } from './TradeGuard';
