import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    create() {}
  },
  File: class {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    uri: string;
    constructor(_directory: unknown, name: string) {
      this.uri = `file:///cache/${name}`;
    }
  },
}));

const SOURCE = { uri: 'https://api.keelway.example/file', headers: { Authorization: 'Bearer t' } };

test('pickDocument resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(files.pickDocument(['text/csv'])).resolves.toBeNull();
});

test('pickDocument describes the upload by its URI', async () => {
  const asset = { uri: 'file:///a.csv', name: 'a.csv', mimeType: 'text/csv', size: 3 };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });
  const file = await files.pickDocument(['text/csv']);
  expect(file?.upload).toEqual({ uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv' });
});

test('download sends the headers of the source', async () => {
  await files.download(SOURCE, { name: 'a.csv', mimeType: 'text/csv' });
  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(SOURCE.uri, expect.anything(), {
    headers: SOURCE.headers,
  });
});

test('download keeps a name with path separators inside its directory', async () => {
  const file = await files.download(SOURCE, { name: '../B/L 1.pdf', mimeType: 'application/pdf' });
  expect(file.uri).toBe('file:///cache/__B_L 1.pdf');
});

test.each([
  ['São "João" 提单.pdf', 'São "João" 提单.pdf'],
  ['Survey [final] ^2.pdf', 'Survey (final) _2.pdf'],
])('download saves %s as %s', async (name, expectedName) => {
  const file = await files.download(SOURCE, { name, mimeType: 'application/pdf' });
  expect(file.uri).toBe(`file:///cache/${expectedName}`);
});
