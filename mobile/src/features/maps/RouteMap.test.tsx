import { fireEvent, screen } from '@testing-library/react-native';

import { renderElement } from '../../../test/renderScreen';
import { GoogleMap } from '../../platform/native/GoogleMap';
import { RouteMap, type MapLine, type MapMarker } from '.';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const PACIFIC_LINE: MapLine = {
  key: 'route',
  variant: 'solid',
  waypoints: [
    [35.4, 139.7],
    [49.3, -123.1],
  ],
};

async function renderMap(lines: MapLine[], markers: MapMarker[], adapters = {}) {
  await renderElement(<RouteMap variant="editor" lines={lines} markers={markers} style={{}} />, {
    adapters,
  });
  fireEvent(screen.getByTestId('route-map'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 300 } },
  });
}

function buildWaypoint() {
  const handlers = { onPress: jest.fn(), onDragEnd: jest.fn() };
  return {
    key: 'a',
    variant: 'waypoint',
    position: [0, 179.5],
    accessibilityLabel: 'Waypoint',
    ...handlers,
  } as const;
}

function dragWaypoint(offsetX: number) {
  const glyph = screen.getByLabelText('Waypoint');
  fireEvent(glyph, 'responderGrant', { nativeEvent: { pageX: 100, pageY: 100 } });
  fireEvent(glyph, 'responderRelease', { nativeEvent: { pageX: 100 + offsetX, pageY: 100 } });
}

test('a chart marker can be dragged across the antimeridian', async () => {
  const waypoint = buildWaypoint();
  await renderMap([], [waypoint]);

  dragWaypoint(40);

  expect(waypoint.onDragEnd).toHaveBeenCalledWith([expect.closeTo(0), expect.closeTo(-179.5)]);
});

test('a touch that barely moves is a press', async () => {
  const waypoint = buildWaypoint();
  await renderMap([], [waypoint]);

  dragWaypoint(2);

  expect(waypoint.onPress).toHaveBeenCalled();
  expect(waypoint.onDragEnd).not.toHaveBeenCalled();
});

test('Google Maps gets a Pacific camera and valid longitudes for a Pacific crossing', async () => {
  await renderMap([PACIFIC_LINE], [], { OnlineMap: GoogleMap });

  const { initialCamera } = screen.UNSAFE_getByProps({ provider: 'google' }).props;
  const { coordinates } = screen.UNSAFE_getByProps({ geodesic: true }).props;
  expect(Math.abs(initialCamera.center.longitude)).toBeGreaterThan(170);
  expect(coordinates.filter(({ longitude }) => Math.abs(longitude) > 180)).toEqual([]);
});

test('offers the whole route only after the camera has left it', async () => {
  await renderMap([PACIFIC_LINE], []);
  expect(screen.queryByLabelText('Show the whole route')).toBeNull();

  fireEvent.press(screen.getByLabelText('Zoom in'));

  expect(screen.getByLabelText('Show the whole route')).toBeOnTheScreen();
});
