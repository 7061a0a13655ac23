import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDocument } from '../../../test/documentFactories';
import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { fillField } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { DocumentScreen } from './DocumentScreen';

const URL = '/api/v1/documents/document-1';
const SHARE = {
  bookingId: 'booking-1',
  bookingReference: 'KW-27-0001',
  counterpartyName: 'Heron',
  isShared: false,
};

function openDocument(overrides: Parameters<typeof buildDocument>[0] = {}) {
  fakeApi.on('get', URL, buildDocument(overrides));
  fakeApi.on('get', `${URL}/shares`, createPage([SHARE]));
  fakeApi.on('get', `${URL}/share-links`, createPage([]));
  return renderScreen(DocumentScreen, { params: { documentId: 'document-1' } });
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }
}

test('previews each page by a URL that needs no header', async () => {
  await openDocument();
  const html: string = (await screen.findByLabelText('Preview')).props.children;
  expect(html.match(/(?<=src=")[^"]+/g)).toEqual([
    'https://api.keelway.example/document-previews/token/pages/1',
    'https://api.keelway.example/document-previews/token/pages/2',
  ]);
});

test('names password protection instead of a preview', async () => {
  await openDocument({ previewError: 'password_protected', previewPath: null, pageCount: 0 });
  expect(await screen.findByText('This PDF is password-protected')).toBeOnTheScreen();
});

test('a recipient can only download', async () => {
  const { adapters } = await openDocument({ orgId: 'org-2', allowedActions: [] });
  await pressButtons('Download');
  await waitFor(() =>
    expect(adapters.files.share).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Bill of lading.pdf' }),
    ),
  );
  expect(screen.queryByRole('button', { name: /Share|More/ })).toBeNull();
});

test('saves the name and comma-separated tags', async () => {
  fakeApi.on('patch', URL, buildDocument());
  await openDocument();
  await pressButtons('More actions', 'Name and tags');
  await screen.findByLabelText('Tags');
  await fillField('Name', 'B/L 1');
  await fillField('Tags', 'Cargo, 正本，Signed,');
  await pressButtons('Save');
  await waitFor(() =>
    expect(fakeApi.getRequests('patch', URL)[0]?.body).toEqual({
      name: 'B/L 1',
      tags: ['Cargo', '正本', 'Signed'],
    }),
  );
});

test('leaves the screen after a confirmed deletion', async () => {
  fakeApi.on('delete', URL, {});
  const { getCurrentRoute } = await openDocument();
  await pressButtons('More actions', 'Delete', 'Delete');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
});

test('a failed share leaves the switch off', async () => {
  fakeApi.on('put', `${URL}/shares/booking-1`, createErrorResponse(409, 'ended', 'It has ended.'));
  await openDocument();
  await pressButtons('Share');
  fireEvent.press(await screen.findByRole('switch', { name: 'Heron' }));
  await screen.findByText('It has ended.');
  expect(await screen.findByRole('switch', { name: 'Heron', checked: false })).toBeOnTheScreen();
});
