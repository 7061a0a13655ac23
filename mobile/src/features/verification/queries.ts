import { useEffect } from 'react';

import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  useOrganization,
  useSessionActions,
  type ApiMutation,
  type ApiQuery,
} from '../session';

export type Verification = Schema<'VerificationResponse'>;

const VERIFICATION_URL = '/api/v1/verification';

/** Also refreshes the account when its copy of the status differs, as after a missed socket event. */
export function useVerification(): ApiQuery<typeof VERIFICATION_URL> {
  const query = useApiQuery(VERIFICATION_URL);
  const { verificationStatus } = useOrganization();
  const { refreshAccountInBackground } = useSessionActions();
  const status = query.data?.status;

  useEffect(() => {
    if (status && status !== verificationStatus) refreshAccountInBackground();
  }, [status, verificationStatus, refreshAccountInBackground]);

  return query;
}

export function useSubmitVerification(): ApiMutation<Verification, Schema<'VerificationRequest'>> {
  const cache = useApiCache();
  return useApiMutation(
    (api, body, idempotencyKey) => api.post(VERIFICATION_URL, { body, idempotencyKey }),
    { onSuccess: (verification) => cache.setData(VERIFICATION_URL, {}, verification) },
  );
}
