import { buildPickedFile } from '../../../../test/fakeFiles';
import type { ApiClient } from '../../../core/api/client';
import type { TransportOptions } from '../../../core/api/types';
import { removeUpload, sendUpload, STALL_TIMEOUT_MS, useUploadStore } from './uploadStore';

/** Starts an upload whose request ends only when it is aborted. */
function startUpload() {
  const post = jest.fn(
    (_url: string, { signal }: TransportOptions) =>
      new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
  const result = sendUpload({ post } as unknown as ApiClient, {
    id: 'upload',
    ownerKey: 'owner',
    scope: { entityType: 'vessel', entityId: 'vessel-1' },
    file: buildPickedFile(),
  });
  return { result, options: post.mock.calls[0]?.[1] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow upload continues while it makes progress', () => {
  const { options } = startUpload();
  for (const fraction of [0.1, 0.2, 0.3, 0.4, 0.5]) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    options?.onUploadProgress?.(fraction);
  }
  expect(options).toMatchObject({ timeoutMs: 0, signal: { aborted: false } });
  expect(useUploadStore.getState().upload?.fraction).toBe(0.5);
});

test('a stalled upload fails with a timeout', async () => {
  const { result } = startUpload();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  await expect(result).resolves.toBe(false);
  expect(useUploadStore.getState().upload?.error).toMatchObject({ isTimeout: true });
});

test('a cancelled upload leaves no entry', async () => {
  const { result } = startUpload();
  removeUpload('upload');
  await expect(result).resolves.toBe(false);
  expect(useUploadStore.getState()).toEqual({});
});
