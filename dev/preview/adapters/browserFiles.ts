import { getDocumentAsync } from 'expo-document-picker';

import type { Files, PickedFile } from '../../../mobile/src/platform/files';

const objectUrls: string[] = [];

async function pickPhoto(name: string): Promise<PickedFile | null> {
  const file = await browserFiles.pickDocument(['image/*']);
  return file && { ...file, name };
}

export const browserFiles: Files = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: [...mimeTypes], base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const { uri, name, file } = asset;
    return { uri, name, mimeType: file.type, sizeBytes: file.size, upload: file };
  },

  pickPhoto,
  takePhoto: pickPhoto,

  async download({ uri, headers }, description) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`${uri} returned status ${response.status}`);
    const objectUrl = URL.createObjectURL(await response.blob());
    objectUrls.push(objectUrl);
    return { ...description, uri: objectUrl };
  },

  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async clearCache() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },
};
