import { fireEvent, render, screen } from '@testing-library/react-native';

import { CheckoutView } from './CheckoutView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

test.each([
  ['https://bank.example/3ds', 0],
  ['https://api.keelway.example/payments/return?id=1', 1],
])('navigation to %s calls onReturn %i times', (url, callCount) => {
  const onReturn = jest.fn();
  render(
    <CheckoutView
      url="https://gateway.example/pay"
      returnUrl="https://api.keelway.example/payments/return"
      title="Card payment"
      onReturn={onReturn}
      onLoadError={jest.fn()}
    />,
  );

  fireEvent(screen.getByLabelText('Card payment'), 'navigationStateChange', { url });

  expect(onReturn).toHaveBeenCalledTimes(callCount);
});
