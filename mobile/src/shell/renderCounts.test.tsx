/** A keystroke or a position re-renders only what shows it. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { measureRenders } from 'reassure';

import { createDeferredReply, createPage, fakeApi } from '../../test/fakeApi';
import { getSocket } from '../../test/fakeSocket';
import { buildListing } from '../../test/marketFactories';
import { createScreenTree } from '../../test/renderScreen';
import { buildPosition, buildTracking } from '../../test/trackingFactories';
import { buildVoyage } from '../../test/voyageFactories';
import { VesselFormScreen } from '../features/fleet/form/VesselFormScreen';
import { MarketScreen } from '../features/market/MarketScreen';
import { RealtimeService } from '../features/realtime/RealtimeService';
import * as voyageHistory from '../features/voyages/VoyageHistory';
import { VoyageScreen } from '../features/voyages/VoyageScreen';
import * as cardHeader from '../ui/CardHeader';
import * as numberField from '../ui/form/NumberField';

const EVENT_COUNT = 5;
const VOYAGE_URL = '/api/v1/voyages/voyage-1';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the commits that each event causes, and the renders of `unrelatedSpy` in all of them. */
async function measureEvents<Props>(
  Screen: ComponentType<Props>,
  unrelatedSpy: jest.SpyInstance,
  fireOneEvent: (index: number) => unknown,
  prepareApi = () => {},
) {
  async function countCommits(eventCount: number) {
    prepareApi();
    const { tree } = await createScreenTree(Screen, { params: { voyageId: 'voyage-1' } });
    async function scenario() {
      await act(() => jest.advanceTimersByTimeAsync(1000));
      await act(() => jest.advanceTimersByTimeAsync(1000));
      expect(unrelatedSpy).toHaveBeenCalled();
      unrelatedSpy.mockClear();
      for (let index = 1; index <= eventCount; index += 1) {
        await act(async () => fireOneEvent(index));
      }
    }
    const options = { scenario, runs: 1, warmupRuns: 0, writeFile: false };
    return (await measureRenders(tree, options)).meanCount;
  }

  // The first event also changes state once, such as marking a form as edited.
  const baseCount = await countCommits(1);
  const commitCount = ((await countCommits(1 + EVENT_COUNT)) - baseCount) / EVENT_COUNT;
  return { commitCount, unrelatedRenderCount: unrelatedSpy.mock.calls.length };
}

test('typing in the Market search renders no listing', async () => {
  fakeApi.on('get', '/api/v1/market/vessels', createPage([buildListing()]));

  const result = await measureEvents(MarketScreen, jest.spyOn(cardHeader, 'CardHeader'), (index) =>
    fireEvent.changeText(screen.getByRole('searchbox'), 's'.repeat(index)),
  );

  expect(result).toEqual({ commitCount: 1, unrelatedRenderCount: 0 });
});

test('typing in a form renders no other field', async () => {
  const result = await measureEvents(
    VesselFormScreen,
    jest.spyOn(numberField, 'TonnesField'),
    (index) => fireEvent.changeText(screen.getByLabelText('Name'), 'B'.repeat(index)),
  );

  expect(result).toEqual({ commitCount: 1, unrelatedRenderCount: 0 });
});

test('a live position renders no other card of the voyage', async () => {
  fakeApi.on(
    'get',
    VOYAGE_URL,
    buildVoyage({ status: 'in_progress', isOwn: false, isOnMarket: false, allowedActions: [] }),
  );
  fakeApi.on('get', `${VOYAGE_URL}/matches`, { items: [] });
  fakeApi.on('get', `${VOYAGE_URL}/reporting-device`, { isThisDevice: false });
  fakeApi.on('get', '/api/v1/bookings', createPage([]));
  fakeApi.on('get', '/api/v1/organizations/org-1/profile', { completedVoyageCount: 14 });
  const LiveVoyageScreen: typeof VoyageScreen = (props) => (
    <>
      <RealtimeService />
      <VoyageScreen {...props} />
    </>
  );

  const result = await measureEvents(
    LiveVoyageScreen,
    jest.spyOn(voyageHistory, 'VoyageHistory'),
    (index) => {
      fakeApi.on('get', `${VOYAGE_URL}/tracking`, createDeferredReply().reply);
      const latestPosition = buildPosition(0, { lat: index });
      return getSocket().receive('position', { voyageId: 'voyage-1', latestPosition });
    },
    () => fakeApi.on('get', `${VOYAGE_URL}/tracking`, buildTracking()),
  );

  expect(result).toEqual({ commitCount: 1, unrelatedRenderCount: 0 });
});
