import type { Files, PickedFile } from '../src/platform/files';

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  const file = { uri: 'file:///fleet.csv', name: 'fleet.csv', mimeType: 'text/csv', ...overrides };
  return {
    sizeBytes: 100,
    upload: { uri: file.uri, name: file.name, type: file.mimeType },
    ...file,
  };
}

/** The picker returns `pickedFile`, or is cancelled if there is none. */
export function createFakeFiles(pickedFile: PickedFile | null = null): jest.Mocked<Files> {
  return {
    pickDocument: jest.fn().mockResolvedValue(pickedFile),
    pickPhoto: jest.fn(async (name) => pickedFile && { ...pickedFile, name }),
    takePhoto: jest.fn(async (name) => pickedFile && { ...pickedFile, name }),
    clearCache: jest.fn().mockResolvedValue(undefined),
    download: jest.fn(async (_source, description) => ({
      ...description,
      uri: `file:///cache/${description.name}`,
    })),
    share: jest.fn().mockResolvedValue(undefined),
  };
}
