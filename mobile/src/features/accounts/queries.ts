import { useRef } from 'react';

import type { Schema } from '../../core/api/types';
import { usePlatform } from '../../platform/PlatformContext';
import {
  useApiMutation,
  usePagedQuery,
  useSessionActions,
  type ApiMutation,
  type PagedQuery,
} from '../session';

export function useSendSignInCode(): ApiMutation<void, string> {
  return useApiMutation((api, email) => api.post('/api/v1/auth/codes', { body: { email } }));
}

export function useSignInWithCode(email: string): ApiMutation<void, string> {
  const { signIn } = useSessionActions();
  const deviceName = usePlatform().device.name;
  // A code works once, so a retry after a failed account request reuses the token.
  const token = useRef<string>(undefined);
  return useApiMutation(
    async (api, code) => {
      const body = { email, code, deviceName };
      token.current ??= (await api.post('/api/v1/auth/sessions', { body })).token;
      await signIn(token.current);
    },
    { errorToast: false, invalidates: [] },
  );
}

export function useUpdateProfile(): ApiMutation<Schema<'UserResponse'>, Schema<'ProfilePatch'>> {
  const { setUser } = useSessionActions();
  return useApiMutation((api, body) => api.patch('/api/v1/me', { body }), { onSuccess: setUser });
}

export function useDevices(): PagedQuery<'/api/v1/me/devices'> {
  return usePagedQuery('/api/v1/me/devices');
}

export function useRemoveDevice(): ApiMutation<void, string> {
  return useApiMutation(
    (api, id) => api.delete('/api/v1/me/devices/{device_id}', { path: { device_id: id } }),
    { invalidates: ['/api/v1/me/devices'], errorToast: false },
  );
}
