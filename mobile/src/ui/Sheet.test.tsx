import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderScreen } from '../../test/renderScreen';
import { renderUi } from '../../test/renderUi';
import { ActionSheet, ConfirmSheet, Sheet } from '.';

function PaymentMenu({ loading = false, error }: { loading?: boolean; error?: unknown }) {
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>('menu');
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title="Booking"
        actions={[{ label: 'Pay deposit', onPress: () => setOpenSheet('confirmation') }]}
      />
      <ConfirmSheet
        visible={openSheet === 'confirmation'}
        onClose={closeSheet}
        onConfirm={closeSheet}
        title="Pay the deposit?"
        message="It is held until delivery."
        amount={{ label: 'Deposit', value: '$37,800.00' }}
        confirmLabel="Pay"
        loading={loading}
        error={error}
      />
    </>
  );
}

async function openConfirmation() {
  await userEvent.press(await screen.findByRole('button', { name: 'Pay deposit' }));
  await screen.findByText('Pay the deposit?');
}

test('an action replaces its menu with another sheet', async () => {
  renderUi(<PaymentMenu />);
  await openConfirmation();
  await waitFor(() => expect(screen.queryByText('Booking')).toBeNull());
  expect(screen.getByText('$37,800.00')).toBeOnTheScreen();
});

test('cancelling removes the sheet', async () => {
  renderUi(<PaymentMenu />);
  await openConfirmation();
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await waitFor(() => expect(screen.queryByText('Pay the deposit?')).toBeNull());
});

test('a confirmation cannot be closed while its request is pending', async () => {
  renderUi(<PaymentMenu loading />);
  await openConfirmation();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
});

test('a confirmation shows a generic message for an unexpected exception', async () => {
  renderUi(<PaymentMenu error={new TypeError('amount is undefined')} />);
  await openConfirmation();
  expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
});

test('VoiceOver announces the error, for which TalkBack has a live region', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  renderUi(<PaymentMenu error={new TypeError('amount is undefined')} />);
  await openConfirmation();
  expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('confirming plays haptic feedback', async () => {
  const { adapters } = renderUi(<PaymentMenu />);
  await openConfirmation();
  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));
  expect(adapters.haptics.playSelection).toHaveBeenCalled();
});

test('a sheet is hidden only while another screen covers its own', async () => {
  const onRender = jest.fn();
  await renderScreen(({ navigation }) => {
    onRender(navigation);
    return <PaymentMenu />;
  });
  const [navigation] = onRender.mock.lastCall;

  act(() => navigation.navigate('Settings'));
  expect(screen.queryByText('Pay deposit', { includeHiddenElements: true })).toBeNull();

  act(() => navigation.pop());
  expect(screen.getByText('Pay deposit')).toBeOnTheScreen();
});

test("Android's back button closes the topmost sheet, also after the one below renders", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const closePicker = jest.fn();
  const createSheets = () => (
    <>
      <Sheet visible title="Form" onClose={jest.fn()} />
      <Sheet visible title="Picker" onClose={closePicker} />
    </>
  );
  const { rerender } = renderUi(createSheets());
  rerender(createSheets());

  addListener.mock.lastCall[1]();

  expect(closePicker).toHaveBeenCalled();
  jest.restoreAllMocks();
});
