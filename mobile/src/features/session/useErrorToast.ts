import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '../../core/api/errors';
import { usePlatform } from '../../platform/PlatformContext';
import { getErrorMessage, showToast } from '../../ui';
import { isTransientError } from './queryClient';

/** Returns a function that shows `error` in a toast, with Retry if `retry` may succeed. */
export function useErrorToast(): (error: unknown, retry?: () => void) => void {
  const { t } = useTranslation();
  const { reportError } = usePlatform();

  return useCallback(
    (error, retry) => {
      if (!(error instanceof ApiError || error instanceof NetworkError)) reportError(error);
      showToast({
        message: getErrorMessage(error, t),
        icon: error instanceof NetworkError ? WifiOff : CircleAlert,
        action:
          retry && isTransientError(error)
            ? { label: t('actions.retry'), onPress: retry }
            : undefined,
      });
    },
    [reportError, t],
  );
}
