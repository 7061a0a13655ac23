import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderUi } from '../../test/renderUi';
import { hideToast, Screen, showToast, Text } from '.';

beforeEach(async () => {
  hideToast();
  renderUi(
    <Screen footer={<Text>Footer</Text>}>
      <Text>Content</Text>
    </Screen>,
  );
  await screen.findByText('Content');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a toast disappears after its timeout', () => {
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a replacing toast restarts the timeout', () => {
  act(() => showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(3000));
  act(() => showToast({ message: 'Sent' }));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('pressing the action runs it and hides the toast', () => {
  const onPress = jest.fn();
  act(() => showToast({ message: 'Failed', action: { label: 'Retry', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Failed')).toBeNull();
});

test('a toast stays above a tall footer', () => {
  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  act(() => showToast({ message: 'Saved' }));
  expect(StyleSheet.flatten(screen.getByTestId('toast').props.style).bottom).toBeGreaterThan(200);
});
