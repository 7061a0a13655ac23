import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { fillField, pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { buildVoyage } from '../../../test/voyageFactories';
import { getEntryQueue } from '../../core/queue/entryQueue';
import { PositionFormScreen } from './PositionFormScreen';

async function renderForm() {
  fakeApi.on('get', '/api/v1/voyages/voyage-1', buildVoyage());
  const { adapters } = await renderScreen(PositionFormScreen, { params: { voyageId: 'voyage-1' } });
  return getEntryQueue(adapters.storage, 'user-1');
}

test('queues a position typed in degrees and minutes', async () => {
  const queue = await renderForm();

  await fillField('Position', "01°15.0'N 103°30.0'E");
  await fillField('Speed', '0');
  await pressText('Save position');

  await screen.findByText('Position saved');
  expect(queue.getEntries().map(({ item }) => item)).toMatchObject([
    { kind: 'position', lat: 1.25, lon: 103.5, speedKn: 0, courseDeg: null, source: 'manual' },
  ]);
});

test('refuses latitude 91', async () => {
  const queue = await renderForm();

  await fillField('Position', '91, 10');
  await pressText('Save position');

  expect(await screen.findByText(/latitude/i)).toBeTruthy();
  expect(queue.getEntries()).toEqual([]);
});
