import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '../../core/api/client';
import { useSessionActions, useSessionState } from './useSession';

export type ScopeKey = readonly [userId: string | null, organizationId: string | null];

export interface ApiScope {
  /** Sends requests as the user and organization of `scopeKey`, even after a switch. */
  api: ApiClient;
  /** The prefix of every query key. */
  scopeKey: ScopeKey;
}

export function useApi(): ApiScope {
  const { createClient } = useSessionActions();
  const token = useSessionState((state) => state.session?.token ?? null);
  const userId = useSessionState((state) => state.session?.account.user.id ?? null);
  const organizationId = useSessionState((state) => state.session?.organizationId ?? null);
  const { language } = useTranslation().i18n;

  return useMemo(
    () => ({
      api: createClient({ token, organizationId, language }),
      scopeKey: [userId, organizationId],
    }),
    [createClient, token, userId, organizationId, language],
  );
}
