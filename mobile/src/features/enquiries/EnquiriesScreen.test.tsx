import { screen } from '@testing-library/react-native';

import { createPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { EnquiriesScreen } from './EnquiriesScreen';

test.each([
  ['owner', { inbox: 0, sent: 0 }, 'No enquiries yet'],
  ['shipper', { inbox: 0, sent: 0 }, 'Nothing sent yet'],
  ['shipper', { inbox: 1, sent: 0 }, 'No enquiries yet'],
] as const)('opens the box that suits a %s with unread counts %j', async (type, counts, title) => {
  fakeApi.on('get', '/api/v1/enquiries', createPage([]));
  fakeApi.on('get', '/api/v1/enquiries/unread-counts', counts);

  await renderScreen(EnquiriesScreen, { membership: { type } });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
