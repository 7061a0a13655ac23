import { screen, userEvent } from '@testing-library/react-native';

import { renderUi } from '../../test/renderUi';
import { Button, Chip, SegmentedControl, StepBar, SwitchRow } from '.';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderUi(<Button label="Pay" loading onPress={onPress} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Pay', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a button does not pass the press event to onPress', async () => {
  const onPress = jest.fn();
  renderUi(<Button label="Pay" onPress={onPress} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Pay' }));
  expect(onPress).toHaveBeenCalledWith();
});

test('removing a chip does not press it', async () => {
  const onPress = jest.fn();
  const onRemove = jest.fn();
  renderUi(<Chip label="Near Santos" selected onPress={onPress} onRemove={onRemove} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Remove Near Santos' }));
  expect(onRemove).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

test('a segmented control reports the value of the pressed option', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'open', label: 'Open' },
    { value: 'past', label: 'Past' },
  ];
  renderUi(<SegmentedControl options={options} value="open" onChange={onChange} />);
  await userEvent.press(await screen.findByRole('tab', { name: 'Past', selected: false }));
  expect(onChange).toHaveBeenCalledWith('past');
});

test('pressing a switch row toggles its value', async () => {
  const onValueChange = jest.fn();
  renderUi(<SwitchRow title="Offer to market" value onValueChange={onValueChange} />);
  await userEvent.press(
    await screen.findByRole('switch', { name: 'Offer to market', checked: true }),
  );
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a completed step bar announces its last step', async () => {
  renderUi(<StepBar steps={['Requested', 'Delivered']} currentIndex={2} />);
  expect(await screen.findByLabelText('Step 2 of 2: Delivered')).toBeOnTheScreen();
});
