import type { FeatureModule } from '../../navigation/featureModule';
import { BookingsScreen } from './BookingsScreen';
import { BookingScreen } from './detail/BookingScreen';
import { BookingRequestScreen } from './request/BookingRequestScreen';

export const bookingsFeature: FeatureModule = {
  tabs: { Bookings: BookingsScreen },
  screens: { Booking: BookingScreen, BookingRequest: BookingRequestScreen },
};
