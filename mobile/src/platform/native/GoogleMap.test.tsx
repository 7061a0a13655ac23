import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { GoogleMap } from './GoogleMap';

jest.mock('./reportError', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }) => children,
  Polyline: jest.fn(() => null),
}));

test('dashes are in pixels on Android and in metres on iOS', () => {
  const waypoints = [
    [-24, -46],
    [52, 4],
  ] as const;
  render(
    <GoogleMap
      lines={[{ key: 'route', variant: 'dotted', waypoints }]}
      markers={[]}
      viewport={{ width: 390, height: 300, center: [0, 0], scale: 1, contentOffsetX: 0 }}
      isFitted
      isInteractive
      onViewportChange={jest.fn()}
    />,
  );

  expect(jest.mocked(Polyline).mock.lastCall[0].lineDashPattern).toEqual(
    Platform.OS === 'android' ? [6, 10] : [667_920, 1_113_200],
  );
});
