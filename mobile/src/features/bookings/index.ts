export { BookingsSection } from './BookingsSection';
export { isLive } from './isLive';
export { useBookings, useCacheBooking, type Booking } from './queries';
export { BookingRequestForm } from './request/BookingRequestForm';
export { sortOrdersByFit, type BookingTarget } from './request/bookingTarget';
export { ListingLoader } from './request/ListingLoader';
export { useOpenCargoOrders } from './request/useOpenCargoOrders';
export { useTimeLeft } from './useTimeLeft';
