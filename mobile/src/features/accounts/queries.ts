import { useRef } from 'react';

import type { Schema } from '../../core/api/types';
import { useApiMutation, useSessionActions, type ApiMutation } from '../session';

export function useSendSignInCode(): ApiMutation<void, string> {
  return useApiMutation((api, email) => api.post('/api/v1/auth/codes', { body: { email } }));
}

export function useSignInWithCode(email: string): ApiMutation<void, string> {
  const { signIn } = useSessionActions();
  // A code works once, so a retry after a failed account request reuses the token.
  const token = useRef<string>(undefined);
  return useApiMutation(
    async (api, code) => {
      token.current ??= (await api.post('/api/v1/auth/sessions', { body: { email, code } })).token;
      await signIn(token.current);
    },
    { errorToast: false, invalidates: [] },
  );
}

export function useUpdateProfile(): ApiMutation<Schema<'UserResponse'>, Schema<'ProfilePatch'>> {
  const { setUser } = useSessionActions();
  return useApiMutation((api, body) => api.patch('/api/v1/me', { body }), { onSuccess: setUser });
}
