import { screen } from '@testing-library/react-native';

import { renderElement } from '../../test/renderScreen';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

test('reports a render error and offers Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Render failed');
  function FailingScreen(): never {
    throw error;
  }

  const { adapters } = await renderElement(
    <ScreenErrorBoundary>
      <FailingScreen />
    </ScreenErrorBoundary>,
  );

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(adapters.reportError).toHaveBeenCalledWith(error);
  consoleError.mockRestore();
});
