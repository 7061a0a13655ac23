import { create } from 'zustand';

import type { ApiClient } from '../../../core/api/client';
import { NetworkError } from '../../../core/api/errors';
import type { PickedFile } from '../../../platform/files';
import { DOCUMENTS_URL, type DocumentScope } from '../queries';

/** An upload has no total timeout. It fails after this long without progress. */
export const STALL_TIMEOUT_MS = 90_000;

export interface UploadRequest {
  /** The server stores one document per id, so a retry after a lost response adds no copy. */
  id: string;
  /** Identifies the session and the organization that the upload belongs to. */
  ownerKey: string;
  scope: DocumentScope;
  file: PickedFile;
}

export interface Upload extends UploadRequest {
  fraction: number;
  error: unknown;
  controller: AbortController;
}

/** Running and failed uploads by id. They outlive the screen that started them. */
export const useUploadStore = create<Record<string, Upload>>(() => ({}));

function updateUpload(id: string, changes: Partial<Upload>): void {
  useUploadStore.setState((uploads) =>
    uploads[id] ? { [id]: { ...uploads[id], ...changes } } : {},
  );
}

/** Removes the upload, and aborts its request if that is still running. */
export function removeUpload(id: string): void {
  const { [id]: upload, ...otherUploads } = useUploadStore.getState();
  useUploadStore.setState(otherUploads, true);
  upload?.controller.abort();
}

/** Resolves to whether the document was stored. A failure is kept in the store. */
export async function sendUpload(api: ApiClient, request: UploadRequest): Promise<boolean> {
  const { id, scope, file } = request;
  const controller = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function recordProgress(fraction: number): void {
    if (controller.signal.aborted) return;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    updateUpload(id, { fraction });
  }

  useUploadStore.setState({ [id]: { ...request, fraction: 0, error: null, controller } });
  recordProgress(0);
  try {
    await api.post(DOCUMENTS_URL, {
      // React Native percent-encodes the name of a multipart file, so the name is its own field.
      form: { ...scope, file: file.upload, name: file.name, uploadId: id },
      signal: controller.signal,
      timeoutMs: 0,
      onUploadProgress: recordProgress,
    });
    removeUpload(id);
    return true;
  } catch (error) {
    updateUpload(id, {
      error: controller.signal.aborted ? new NetworkError({ isTimeout: true }) : error,
    });
    return false;
  } finally {
    clearTimeout(stallTimer);
  }
}
