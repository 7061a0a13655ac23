import { Button } from 'react-native';

import type { CheckoutViewProps } from '../src/platform/checkout';

export function FakeCheckoutView({ onReturn, onLoadError }: CheckoutViewProps) {
  return (
    <>
      <Button title="Finish checkout" onPress={onReturn} />
      <Button title="Fail to load checkout" onPress={onLoadError} />
    </>
  );
}
