import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, Text, TextInput } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('scrolls to the focused input when the keyboard has shortened the sheet', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, 500, 300, 52),
  });
  render(
    <SheetScrollView>
      <Text>Remarks</Text>
    </SheetScrollView>,
  );

  fireEvent(screen.getByText('Remarks'), 'layout', { nativeEvent: { layout: { height: 400 } } });
  jest.runAllTimers();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200, animated: false });
});
