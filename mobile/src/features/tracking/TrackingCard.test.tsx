import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createDeferredReply, fakeApi } from '../../../test/fakeApi';
import { getSocket } from '../../../test/fakeSocket';
import { renderElement } from '../../../test/renderScreen';
import { buildPosition, buildTracking } from '../../../test/trackingFactories';
import { buildVoyage } from '../../../test/voyageFactories';
import { getEntryQueue } from '../../core/queue/entryQueue';
import { RealtimeService } from '../realtime/RealtimeService';
import { TrackingCard } from './TrackingCard';

const URL = '/api/v1/voyages/voyage-1/tracking';

async function renderCard(tracking = buildTracking(), adapters = {}) {
  fakeApi.on('get', URL, tracking);
  const result = await renderElement(
    <>
      <RealtimeService />
      <TrackingCard voyage={buildVoyage({ status: 'in_progress' })} />
    </>,
    { adapters },
  );
  await screen.findByText('ETA Rotterdam');
  await screen.findByRole('progressbar');
  fireEvent(screen.getByTestId('route-map'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 300 } },
  });
  return result;
}

afterEach(() => jest.useRealTimers());

test('shows the ETA in port time, the distance to go, the speed and the course', async () => {
  await renderCard();

  for (const text of [/19 Jan.*14:00/, 'Port time, UTC+1', '2,520 nm', '12.4 kn', '026°']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
});

test('shows the position and ETA of the voyage until its tracking has loaded', async () => {
  fakeApi.on('get', URL, createDeferredReply().reply);
  const { latestPosition, etaAt, remainingNm } = buildTracking();

  await renderElement(
    <TrackingCard
      voyage={buildVoyage({ status: 'in_progress', latestPosition, etaAt, remainingNm })}
    />,
  );

  for (const text of [/19 Jan.*14:00/, '2,520 nm', '12.4 kn']) {
    expect(await screen.findByText(text)).toBeTruthy();
  }
});

test('a position becomes stale as the clock passes 6 h', async () => {
  jest.useFakeTimers();
  await renderCard(buildTracking({ latestPosition: buildPosition(5.98) }));
  expect(screen.queryByText(/Stale/)).toBeNull();

  await act(async () => void jest.advanceTimersByTime(120_000));

  expect(screen.getByText('Stale · 6 h ago')).toBeTruthy();
});

test('a position event moves the marker before the refetch answers', async () => {
  await renderCard();
  fakeApi.on('get', URL, createDeferredReply().reply);

  await getSocket().receive('position', {
    voyageId: 'voyage-1',
    latestPosition: buildPosition(0, { lat: 16 }),
  });

  expect(await screen.findByLabelText(/Vessel at 16°/)).toBeTruthy();
});

test('a queued position shows as pending', async () => {
  const { adapters } = await renderCard(buildTracking({ latestPosition: buildPosition(7) }));
  const item = { id: 'p1', kind: 'position', ...buildPosition(0, { lat: 17 }) } as const;

  await act(() =>
    getEntryQueue(adapters.storage, 'user-1').enqueue({
      organizationId: 'org-1',
      voyageId: 'voyage-1',
      item,
      label: '',
    }),
  );

  expect(screen.getByText(/^Pending/)).toBeTruthy();
  expect(screen.getByLabelText(/Vessel at 17°/)).toBeTruthy();
});

test('says so when there is no position', async () => {
  await renderCard(buildTracking({ latestPosition: null, etaAt: null, track: [] }));

  expect(screen.getByText('No position reported yet')).toBeTruthy();
});

test('the bundled chart replaces Google Maps when the signal is lost', async () => {
  await renderCard(buildTracking(), {
    OnlineMap: () => <View testID="google-map" />,
  });
  expect(screen.getByTestId('google-map')).toBeTruthy();

  await act(async () => onlineManager.setOnline(false));

  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByLabelText(/Vessel at 15°/)).toBeTruthy();
});
