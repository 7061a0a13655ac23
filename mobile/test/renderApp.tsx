import { act, render } from '@testing-library/react-native';

import { AppContent } from '../src/shell/AppContent';
import { AppProviders } from '../src/shell/AppProviders';
import { createProviderProps, type RenderOptions } from './renderScreen';

/** Renders the whole app from a cold start. */
export async function renderApp(options: RenderOptions = {}) {
  const providerProps = await createProviderProps(options);
  render(
    <AppProviders {...providerProps}>
      <AppContent />
    </AppProviders>,
  );
  await act(async () => {});
  return providerProps;
}
