import { getStateFromPath } from '@react-navigation/native';

import { linking } from './linking';

test.each([
  ['/bookings/b1', 'Booking', { bookingId: 'b1' }],
  ['/bookings/request?voyageId=v1', 'BookingRequest', { voyageId: 'v1' }],
  ['/vessels/form', 'VesselForm', undefined],
  ['/voyages/v1/tally', 'VoyageOperations', { voyageId: 'v1', section: 'tally' }],
  ['/voyages/v1/position', 'PositionForm', { voyageId: 'v1' }],
])('%s opens %s above the tabs', (path, name, params) => {
  const routes = getStateFromPath(path, linking.config)?.routes;

  expect(routes?.map((route) => route.name)).toEqual(['Tabs', name]);
  expect(routes?.[1].params).toEqual(params);
});
