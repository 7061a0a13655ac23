import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { CameraPermissionError, type Files, type PickedFile } from '../files';

const DOWNLOAD_DIRECTORY = 'downloads';
// The Expo pickers copy each picked file into these directories of the cache.
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImagePicker'];

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  // iOS converts HEIC to JPEG in this mode. Android does so when `quality` is below 1.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  quality: 0.85,
};

/**
 * Replaces path separators and the characters that file systems reserve. expo-file-system does not
 * percent-encode `[`, `]`, `^` or `|`, and Android rejects a URI that contains them.
 */
function sanitizeFileName(name: string): string {
  return name
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[/\\:*?<>|^#%\p{Cc}]|^\.+/gu, '_');
}

function describePhoto({ assets }: ImagePickerResult, name: string): PickedFile | null {
  if (!assets?.[0]) return null;
  const { uri, mimeType = 'image/jpeg' } = assets[0];
  const upload = { uri, name: 'photo', type: mimeType };
  return { uri, name, mimeType, sizeBytes: new File(uri).size, upload };
}

export const files: Files = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: [...mimeTypes] })).assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = asset;
    const sizeBytes = asset.size ?? new File(uri).size;
    return { uri, name, mimeType, sizeBytes, upload: { uri, name, type: mimeType } };
  },

  pickPhoto: async (name) => describePhoto(await launchImageLibraryAsync(PHOTO_OPTIONS), name),

  async takePhoto(name) {
    const { granted, status } = await requestCameraPermissionsAsync();
    if (!granted) throw new CameraPermissionError(`The camera permission is ${status}`);
    return describePhoto(await launchCameraAsync(PHOTO_OPTIONS), name);
  },

  async download({ uri, headers }, description) {
    // A directory for each download lets two files have the same name.
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY, randomUUID());
    directory.create({ intermediates: true });
    const destination = new File(directory, sanitizeFileName(description.name));
    const file = await File.downloadFileAsync(uri, destination, { headers });
    return { ...description, uri: file.uri };
  },

  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async clearCache() {
    for (const name of [DOWNLOAD_DIRECTORY, ...PICKER_DIRECTORIES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
