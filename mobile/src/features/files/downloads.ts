import { useCallback } from 'react';

import type { ApiPath, GetParameters, OptionsArgument } from '../../core/api/types';
import type { FileDescription, LocalFile } from '../../platform/files';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi, useApiMutation, type ApiMutation } from '../session';

type UntypedGet = (url: string, options: unknown) => Promise<unknown>;

type DownloadFile = <Path extends ApiPath<'get'>>(
  description: FileDescription,
  url: Path,
  ...options: OptionsArgument<GetParameters<Path>>
) => Promise<LocalFile>;

/** Returns a function that saves the response of a GET route as a local file. */
export function useDownloadFile(): DownloadFile {
  const { api } = useApi();
  const { files } = usePlatform();

  return useCallback<DownloadFile>(
    async (description, url, ...options) => {
      try {
        return await files.download(api.getSource(url, ...options), description);
      } catch (error) {
        // A native download drops the error body. The API client rejects with the real reason.
        await (api.get as UntypedGet)(url, options[0]);
        throw error;
      }
    },
    [api, files],
  );
}

/** `mutate()` downloads a GET route and opens the share sheet. A failure shows a toast. */
export function useShareDownload<Path extends ApiPath<'get'>>(
  description: FileDescription,
  url: Path,
  ...options: OptionsArgument<GetParameters<Path>>
): ApiMutation<void> {
  const downloadFile = useDownloadFile();
  const { files } = usePlatform();
  return useApiMutation(async () => files.share(await downloadFile(description, url, ...options)), {
    invalidates: [],
  });
}
