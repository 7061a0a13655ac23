import { fireEvent, screen } from '@testing-library/react-native';

export async function openActionMenu() {
  fireEvent.press(await screen.findByLabelText('More actions'));
}
