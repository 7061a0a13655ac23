import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDocument } from '../../../test/documentFactories';
import { createErrorResponse, createPage, fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { buildPickedFile, createFakeFiles } from '../../../test/fakeFiles';
import { buildVessel } from '../../../test/fleetFactories';
import { renderScreen } from '../../../test/renderScreen';
import { CameraPermissionError } from '../../platform/files';
import { DocumentsScreen } from './DocumentsScreen';
import { useUploadStore } from './uploads/uploadStore';

const URL = '/api/v1/documents';
const SCOPE = { entityType: 'booking', entityId: 'booking-1' };
const FILE = buildPickedFile({ name: 'Survey.pdf', mimeType: 'application/pdf' });

beforeEach(() => {
  useUploadStore.setState({}, true);
  fakeApi.on('get', URL, createPage([buildDocument()]));
});

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function addDocument(files = createFakeFiles(FILE), source = 'Choose a file') {
  await renderScreen(DocumentsScreen, { params: SCOPE, adapters: { files } });
  await pressButton('Add document');
  await pressButton(source);
}

function getSentValues(field: string) {
  return fakeApi.getRequests('post', URL).map(({ body }) => (body as FormData).get(field));
}

test('names the sender of a received document', async () => {
  fakeApi.on('get', URL, createPage([buildDocument({ orgId: 'org-2', orgName: 'Heron' })]));
  await renderScreen(DocumentsScreen);
  expect(await screen.findByText(/From Heron/)).toBeOnTheScreen();
});

test('a viewer cannot add a document', async () => {
  await renderScreen(DocumentsScreen, { membership: { role: 'viewer' } });
  await screen.findByText('Bill of lading');
  expect(screen.queryByText('Add document')).toBeNull();
});

test('a tag filters the list', async () => {
  fakeApi.on('get', `${URL}/summary`, { documentCount: 1, tags: ['Survey'] });
  fakeApi.on('get', URL, ({ query }) =>
    createPage(query.tag === 'Survey' ? [] : [buildDocument()]),
  );
  await renderScreen(DocumentsScreen);
  await pressButton('Survey');
  expect(await screen.findByText('No documents match')).toBeOnTheScreen();
});

test('a retry repeats the upload id', async () => {
  fakeApi.on('post', URL, NETWORK_FAILURE);
  await addDocument();
  await screen.findByText('Survey.pdf wasn’t uploaded.');
  fakeApi.on('post', URL, buildDocument());

  await pressButton('Retry');

  await screen.findByText('Survey.pdf uploaded');
  const [firstId, secondId] = getSentValues('uploadId');
  expect([typeof firstId, secondId]).toEqual(['string', firstId]);
});

test('a refused file shows the cause and offers no retry', async () => {
  fakeApi.on('post', URL, createErrorResponse(415, 'heic_not_supported', 'This is HEIC.'));
  await addDocument();
  expect(await screen.findByText('This is HEIC.')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a file over 25 MB is refused before it is sent', async () => {
  await addDocument(createFakeFiles({ ...FILE, sizeBytes: 26 * 2 ** 20 }));
  expect(await screen.findByText(/too large. The limit is 25 MB/)).toBeOnTheScreen();
});

test('denied camera access points to Settings', async () => {
  const files = createFakeFiles();
  files.takePhoto.mockRejectedValue(new CameraPermissionError());
  await addDocument(files, 'Take a photo');
  expect(await screen.findByText(/Allow camera access in Settings/)).toBeOnTheScreen();
});

test('without a scope, the upload is attached to the chosen record', async () => {
  const vessel = buildVessel();
  fakeApi.on('get', '/api/v1/bookings', createPage([]));
  fakeApi.on('get', '/api/v1/vessels', createPage([vessel]));
  fakeApi.on('post', URL, buildDocument());
  await renderScreen(DocumentsScreen, { adapters: { files: createFakeFiles(FILE) } });

  await pressButton('Add document');
  fireEvent.press(await screen.findByRole('tab', { name: 'Vessel' }));
  fireEvent.press(await screen.findByText(vessel.name));
  await pressButton('Choose a photo');

  await waitFor(() => expect(getSentValues('entityId')).toEqual([vessel.id]));
});
