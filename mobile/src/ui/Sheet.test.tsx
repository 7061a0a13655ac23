import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderUi } from '../../test/renderUi';
import { ActionSheet, ConfirmSheet } from '.';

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
