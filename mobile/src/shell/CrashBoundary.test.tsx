import { fireEvent, screen } from '@testing-library/react-native';

import { renderElement } from '../../test/renderScreen';
import { Text } from '../ui';
import { CrashBoundary } from './CrashBoundary';

afterEach(() => jest.restoreAllMocks());

test('reports a crash for the user and recovers on restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failed');
  const Content = jest.fn<React.ReactNode, []>(() => {
    throw error;
  });
  const { adapters } = await renderElement(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );

  Content.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  expect(adapters.reportError).toHaveBeenCalledWith(error);
  expect(adapters.setCrashReportUser).toHaveBeenCalledWith('user-1');
});
