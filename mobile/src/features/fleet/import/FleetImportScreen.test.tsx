import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../../test/fakeApi';
import { buildPickedFile, createFakeFiles } from '../../../../test/fakeFiles';
import { buildVessel } from '../../../../test/fleetFactories';
import { renderScreen } from '../../../../test/renderScreen';
import { FleetImportScreen } from './FleetImportScreen';
import type { ImportRow } from './useFleetImport';

const URL = '/api/v1/vessel-imports';
const NEW_ROW: ImportRow = {
  rowNumber: 2,
  status: 'new',
  name: 'Baltic Heron',
  unknownType: null,
  vessel: buildVessel(),
  errors: [],
};
const UNKNOWN_TYPE_ROW: ImportRow = {
  rowNumber: 3,
  status: 'invalid',
  name: 'Storm Petrel',
  unknownType: 'Ro-Ro',
  vessel: null,
  errors: [{ field: 'type', code: 'unknown_type', message: 'Not a known type.' }],
};

function setRows(...rows: ImportRow[]) {
  fakeApi.on('post', URL, { sheetName: null, ignoredColumns: [], rows });
}

function getFormValues(name: string) {
  return fakeApi.getRequests('post', URL).map(({ body }) => (body as FormData).getAll(name)[0]);
}

async function chooseFile() {
  await renderScreen(FleetImportScreen, {
    adapters: { files: createFakeFiles(buildPickedFile()) },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

test('previews the errors of each row', async () => {
  setRows(NEW_ROW, UNKNOWN_TYPE_ROW);
  await chooseFile();
  expect(await screen.findByText(/Row 3\sType: Not a known type\./)).toBeOnTheScreen();
});

test('saves only after the confirmation', async () => {
  setRows(NEW_ROW);
  await chooseFile();
  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 vessel' }));
  await screen.findByText('1 vessel imported.');
  expect(getFormValues('dryRun')).toEqual(['true', 'false']);
});

test('sets the type of all rows that share an unknown type', async () => {
  setRows(UNKNOWN_TYPE_ROW, { ...UNKNOWN_TYPE_ROW, rowNumber: 5 });
  await chooseFile();
  fireEvent.press(await screen.findByText('Ro-Ro'));
  setRows(NEW_ROW);
  fireEvent.press(await screen.findByText('General cargo'));
  await screen.findByRole('button', { name: 'Import 1 vessel' });
  expect(getFormValues('rowTypes')).toEqual(['{}', '{"3":"general","5":"general"}']);
});

test('asks for the number format when a number is ambiguous', async () => {
  const errors: ImportRow['errors'] = [{ field: 'dwt', code: 'ambiguous_number', message: '?' }];
  setRows({ ...UNKNOWN_TYPE_ROW, unknownType: null, errors });
  await chooseFile();
  const option = await screen.findByText('25.000,5 with a decimal comma');
  setRows(NEW_ROW);
  fireEvent.press(option);
  await screen.findByRole('button', { name: 'Import 1 vessel' });
  expect(getFormValues('numberFormat')).toEqual([undefined, 'decimal_comma']);
});

test('has nothing to confirm when every vessel is in the fleet', async () => {
  setRows({ ...NEW_ROW, status: 'existing' });
  await chooseFile();
  expect(await screen.findByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('shows why a file was refused', async () => {
  fakeApi.on('post', URL, createErrorResponse(415, 'unsupported_file', 'Save it as CSV UTF-8.'));
  await chooseFile();
  expect(await screen.findByText('Save it as CSV UTF-8.')).toBeOnTheScreen();
});
