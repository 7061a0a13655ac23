import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { BaseLayer, ModalLayer } from './modalLayers';

function Layers({ sheetNames }: { sheetNames: string[] }) {
  return (
    <>
      <BaseLayer>
        <Text>Screen</Text>
      </BaseLayer>
      {sheetNames.map((name) => (
        <ModalLayer key={name}>
          <Text>{name}</Text>
        </ModalLayer>
      ))}
    </>
  );
}

test('a screen reader reaches only the topmost layer', () => {
  render(<Layers sheetNames={['Form', 'Picker']} />);

  expect(screen.getByText(/./)).toHaveTextContent('Picker');
});

test('the screen is reachable again after the last sheet closes', () => {
  render(<Layers sheetNames={['Form']} />);

  screen.rerender(<Layers sheetNames={[]} />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
