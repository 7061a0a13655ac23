import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { pickPort, ROTTERDAM, SANTOS } from '../../../test/ports';
import { renderElement } from '../../../test/renderScreen';
import { FormScreen, useFieldSchemas, useZodForm } from '../../ui/form';
import { PortField } from './PortField';
import type { Port } from './queries';

interface PortFormProps {
  code?: string;
  initialPort?: Port;
  onSubmit?: (values: { port: string }) => Promise<void>;
}

function PortForm({ code = '', initialPort, onSubmit = jest.fn() }: PortFormProps) {
  const form = useZodForm(z.object({ port: useFieldSchemas().selection() }), { port: code });
  return (
    <FormScreen form={form} title="Voyage" submitLabel="Save" onSubmit={onSubmit}>
      <PortField control={form.control} name="port" label="Load port" initialPort={initialPort} />
    </FormScreen>
  );
}

async function openPicker() {
  await renderElement(<PortForm />);
  fireEvent.press(screen.getByLabelText('Load port'));
}

test('submits the code of the picked port', async () => {
  const onSubmit = jest.fn();
  await renderElement(<PortForm onSubmit={onSubmit} />);

  await pickPort('Load port', SANTOS);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ port: 'BRSSZ' }));
});

test('shows the picked port with its country, without another request', async () => {
  await renderElement(<PortForm code="NLRTM" initialPort={ROTTERDAM} />);

  await pickPort('Load port', SANTOS);

  expect(await screen.findByText('Santos, Brazil')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', '/api/v1/ports/BRSSZ')).toEqual([]);
});

test('shows the initial port', async () => {
  await renderElement(<PortForm code="NLRTM" initialPort={ROTTERDAM} />);

  expect(screen.getByText('Rotterdam, Netherlands')).toBeOnTheScreen();
});

test('loads the name of a port that is known only by its code', async () => {
  fakeApi.on('get', '/api/v1/ports/BRSSZ', SANTOS);

  await renderElement(<PortForm code="BRSSZ" />);

  expect(await screen.findByText('Santos, Brazil')).toBeOnTheScreen();
});

test('says when no port matches the search', async () => {
  fakeApi.on('get', '/api/v1/ports', ({ query }) => createPage(query.query ? [] : [SANTOS]));
  await openPicker();
  await screen.findByText('Santos');

  fireEvent.changeText(screen.getByLabelText('Port name or code'), 'Atlantis');

  expect(await screen.findByText('No port found')).toBeOnTheScreen();
});

test('retries a failed search', async () => {
  fakeApi.on('get', '/api/v1/ports', createErrorResponse(429, 'rate_limited', 'Try again later.'));
  await openPicker();
  await screen.findAllByText('Try again later.');
  fakeApi.on('get', '/api/v1/ports', createPage([SANTOS]));

  fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]!);

  expect(await screen.findByText('Brazil')).toBeOnTheScreen();
});
