/** The voyage screen draws from the cache before any response, and loads in one round trip. */
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../test/fakeAdapters';
import { createDeferredReply, createPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildTracking } from '../../../test/trackingFactories';
import { buildVoyage } from '../../../test/voyageFactories';
import type { ScreenProps } from '../../navigation/routes';
import { useReadCache } from '../offline/useReadCache';
import { VoyageScreen } from './VoyageScreen';

const URL = '/api/v1/voyages/voyage-1';
const CARD_URLS = [`${URL}/tracking`, '/api/v1/bookings'];
const RESPONSES: Record<string, object> = {
  [URL]: buildVoyage({ status: 'in_progress', isOnMarket: false, allowedActions: [] }),
  [`${URL}/tracking`]: buildTracking(),
  [`${URL}/matches`]: { items: [] },
  [`${URL}/reporting-device`]: { isThisDevice: false, reporterName: null },
  '/api/v1/bookings': createPage([]),
};

function CachedVoyageScreen(props: ScreenProps<'Voyage'>) {
  return useReadCache(true) && <VoyageScreen {...props} />;
}

/** Opens the screen. No request is answered until `sendResponses` is called. */
async function openVoyage({ storage = createMemoryStorage(), isListing = false } = {}) {
  fakeApi.reset();
  const { reply: waitForRelease, resolve } = createDeferredReply();
  for (const [url, body] of Object.entries(RESPONSES)) {
    fakeApi.on('get', url, () => waitForRelease().then(() => body));
  }
  await renderScreen(CachedVoyageScreen, {
    params: { voyageId: 'voyage-1', isListing },
    adapters: { storage },
  });
  await waitFor(() => expect(countRequests([URL])).toEqual([1]));
  return { sendResponses: () => act(async () => resolve(undefined)) };
}

function countRequests(urls: string[]) {
  return urls.map((url) => fakeApi.getRequests('get', url).length);
}

async function createStorageWithVoyage() {
  const storage = createMemoryStorage();
  const { sendResponses } = await openVoyage({ storage });
  await sendResponses();
  await screen.findByText('2,520 nm');
  screen.unmount();
  return storage;
}

test('draws a viewed voyage after a restart, before any response', async () => {
  await openVoyage({ storage: await createStorageWithVoyage() });

  expect(screen.getByText('2,520 nm')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test.each([
  ['a viewed voyage', createStorageWithVoyage],
  ['an uncached voyage', createMemoryStorage],
])('loads %s in one round trip', async (_name, createStorage) => {
  const { sendResponses } = await openVoyage({ storage: await createStorage() });
  const allUrls = Object.keys(RESPONSES);
  const countsBeforeResponse = countRequests(allUrls);
  expect(countRequests(CARD_URLS)).toEqual([1, 1]);

  await sendResponses();

  expect(await screen.findByText('2,520 nm')).toBeOnTheScreen();
  expect(countRequests(allUrls)).toEqual(countsBeforeResponse);
});

test('requests no card in advance for a Market listing', async () => {
  await openVoyage({ isListing: true });

  expect(countRequests(CARD_URLS)).toEqual([0, 0]);
});
