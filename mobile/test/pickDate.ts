import { fireEvent, screen } from '@testing-library/react-native';

/** Picks `value` (`YYYY-MM-DD` or `HH:mm`) in the date or time field named `label`. */
export function pickDate(label: string, value: string) {
  fireEvent.press(screen.getByLabelText(label));
  fireEvent.changeText(screen.getByTestId('date-time-input'), value);
}
