import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeDialog } from './DateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getPickerProps = () => jest.mocked(DateTimePicker).mock.lastCall[0];

function confirmDate(date) {
  act(() => getPickerProps().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
}

test.each([
  ['date', '2027-02-03'],
  ['time', '02:30'],
])('returns an unchanged %s as it was given', (mode, value) => {
  const onPick = jest.fn();
  render(
    <DateTimeDialog
      mode={mode}
      title="When"
      initialValue={value}
      onPick={onPick}
      onCancel={jest.fn()}
    />,
  );
  confirmDate(getPickerProps().value);
  expect(onPick).toHaveBeenCalledWith(value);
});

test('returns the calendar date that the picker shows', () => {
  const onPick = jest.fn();
  render(
    <DateTimeDialog
      mode="date"
      title="When"
      initialValue="2027-02-03"
      onPick={onPick}
      onCancel={jest.fn()}
    />,
  );
  confirmDate(new Date(2027, 1, 9, 23, 59));
  expect(onPick).toHaveBeenCalledWith('2027-02-09');
});
