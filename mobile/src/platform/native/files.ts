import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files';

/** Replaces path separators and the other characters that a file name or URI cannot hold. */
function sanitizeFileName(name: string): string {
  return name.replace(/[/\\:*?"<>|#%\p{Cc}]|^\.+/gu, '_');
}

export const files: Files = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: [...mimeTypes] })).assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = asset;
    const sizeBytes = asset.size ?? new File(uri).size;
    return { uri, name, mimeType, sizeBytes, upload: { uri, name, type: mimeType } };
  },

  async download({ uri, headers }, description) {
    // A directory for each download lets two files have the same name.
    const directory = new Directory(Paths.cache, 'downloads', randomUUID());
    directory.create({ intermediates: true });
    const destination = new File(directory, sanitizeFileName(description.name));
    const file = await File.downloadFileAsync(uri, destination, { headers });
    return { ...description, uri: file.uri };
  },

  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
