import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../../../mobile/src/platform/files';

export const browserFiles: Files = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: [...mimeTypes], base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const { uri, name, file } = asset;
    return { uri, name, mimeType: file.type, sizeBytes: file.size, upload: file };
  },

  async download({ uri, headers }, description) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`${uri} returned status ${response.status}`);
    return { ...description, uri: URL.createObjectURL(await response.blob()) };
  },

  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
