import { screen } from '@testing-library/react-native';

import { createPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildVoyage } from '../../../test/voyageFactories';
import { TrackingLinksScreen } from './TrackingLinksScreen';

test('offers no new link once the voyage has ended', async () => {
  fakeApi.on('get', '/api/v1/voyages/voyage-1', buildVoyage({ status: 'completed' }));
  fakeApi.on('get', '/api/v1/voyages/voyage-1/tracking-links', createPage([]));

  await renderScreen(TrackingLinksScreen, { params: { voyageId: 'voyage-1' } });

  expect(await screen.findByText(/can no longer be shared/)).toBeOnTheScreen();
  expect(screen.queryByText('Create link')).toBeNull();
});
