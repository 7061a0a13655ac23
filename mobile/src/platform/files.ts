import type { UploadFile } from '../core/api/types';

export interface FileDescription {
  name: string;
  mimeType: string;
}

export interface LocalFile extends FileDescription {
  uri: string;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number;
  /** The value for the `file` field of a multipart request. */
  upload: UploadFile;
}

export class CameraPermissionError extends Error {
  override readonly name = 'CameraPermissionError';
}

export interface Files {
  /** Opens the system's document picker. Resolves to null if the user cancels. */
  pickDocument(mimeTypes: readonly string[]): Promise<PickedFile | null>;
  /** Opens the photo library. The result is a JPEG or PNG called `name`, or null if cancelled. */
  pickPhoto(name: string): Promise<PickedFile | null>;
  /** Like `pickPhoto`, with the camera. Rejects with `CameraPermissionError` if access is denied. */
  takePhoto(name: string): Promise<PickedFile | null>;
  /** Saves a response in the cache directory. Rejects unless its status is 2xx. */
  download(
    source: { uri: string; headers: Record<string, string> },
    description: FileDescription,
  ): Promise<LocalFile>;
  /** Opens the system's share sheet, which can also save the file. */
  share(file: LocalFile): Promise<void>;
  /** Deletes downloaded files, and the pickers' copies of picked files. */
  clearCache(): Promise<void>;
}
