import { useTranslation } from 'react-i18next';

import type { PasskeyFailure } from '../../platform/authentication';
import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../ui';
import {
  useApiMutation,
  usePagedQuery,
  useSessionActions,
  type ApiMutation,
  type PagedQuery,
} from '../session';

const PASSKEYS_URL = '/api/v1/me/passkeys';

function useFailureToast(): (failure: PasskeyFailure) => void {
  const { t } = useTranslation('accounts');
  return (failure) => {
    if (failure !== 'cancelled') showToast({ message: t(`passkeys.failures.${failure}`) });
  };
}

export function usePasskeys(): PagedQuery<typeof PASSKEYS_URL> {
  return usePagedQuery(PASSKEYS_URL);
}

export function useAddPasskey(): ApiMutation<void> {
  const { t } = useTranslation('accounts');
  const { passkeys, device } = usePlatform();
  const showFailure = useFailureToast();
  return useApiMutation(
    async (api) => {
      const result = await passkeys.createCredential(await api.post('/api/v1/me/passkey-options'));
      if ('failure' in result) return showFailure(result.failure);
      await api.post(PASSKEYS_URL, { body: { ...result.credential, deviceName: device.name } });
      showToast({ message: t('passkeys.added') });
    },
    { invalidates: [PASSKEYS_URL] },
  );
}

export function useRemovePasskey(): ApiMutation<void, string> {
  return useApiMutation(
    (api, id) => api.delete('/api/v1/me/passkeys/{passkey_id}', { path: { passkey_id: id } }),
    { invalidates: [PASSKEYS_URL], errorToast: false },
  );
}

export function useSignInWithPasskey(): ApiMutation<void> {
  const { passkeys, device } = usePlatform();
  const { signIn } = useSessionActions();
  const showFailure = useFailureToast();
  return useApiMutation(
    async (api) => {
      if (!passkeys.isSupported) return showFailure('unsupported');
      const result = await passkeys.getCredential(await api.post('/api/v1/auth/passkey-options'));
      if ('failure' in result) return showFailure(result.failure);
      const body = { ...result.credential, deviceName: device.name };
      await signIn((await api.post('/api/v1/auth/passkey-sessions', { body })).token);
    },
    { invalidates: [] },
  );
}
