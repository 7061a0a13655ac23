import type { Viewport } from '../../core/map/viewport';
import type { MapLine, MapMarker } from '../../platform/map';
import { layoutLabels } from './labelLayout';

const viewport: Viewport = { width: 360, height: 300, center: [0, 0], scale: 1, contentOffsetX: 0 };
const RIGHT = { x: 0, y: 0.5 };
const LEFT = { x: 1, y: 0.5 };

function buildPort(key: string, lon: number): MapMarker {
  return { key, variant: 'origin', position: [0, lon], label: 'Santos' };
}

test('places a label on the side without a line', () => {
  const line: MapLine = {
    key: 'route',
    variant: 'solid',
    waypoints: [
      [0, 0],
      [0, 90],
    ],
  };

  expect(layoutLabels({ lines: [line], markers: [buildPort('a', 0)], viewport }).get('a')).toEqual(
    LEFT,
  );
});

test('keeps a label within the map', () => {
  expect(layoutLabels({ lines: [], markers: [buildPort('a', 170)], viewport }).get('a')).toEqual(
    LEFT,
  );
});

test('does not cover the label of an earlier marker', () => {
  const markers = [buildPort('a', 50), buildPort('b', 140)];

  expect([...layoutLabels({ lines: [], markers, viewport }).values()]).toEqual([
    RIGHT,
    { x: 0.5, y: 1 },
  ]);
});
