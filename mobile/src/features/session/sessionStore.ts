import { createStore, type StoreApi } from 'zustand';

import { createApiClient, type ApiClient, type ApiClientConfig } from '../../core/api/client';
import { ApiError, NetworkError } from '../../core/api/errors';
import { i18n } from '../../i18n';
import type { PlatformAdapters } from '../../platform/adapters';
import { fetchAccount, type Account } from './account';
import { queueRevocation, sendQueuedRevocations } from './revocation';
import { loadSession, saveSession, type Session } from './storedSession';

export interface SessionActions {
  restoreSession(): Promise<void>;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  switchOrganization(organizationId: string): void;
  setUser(user: Account['user']): void;
  /** Reloads the user and memberships, then activates `organizationId` if it is given. */
  refreshAccount(organizationId?: string): Promise<void>;
  /** Like `refreshAccount`, but keeps the stored account when the API is unreachable. */
  refreshAccountInBackground(): void;
  /** Creates a client that signs out on a 401 and refreshes permissions on a 403. */
  createClient(config: Pick<ApiClientConfig, 'token' | 'organizationId' | 'language'>): ApiClient;
}

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  actions: SessionActions;
}

export type SessionStore = StoreApi<SessionState>;

function selectOrganizationId({ memberships }: Account, preferredId: string | null): string | null {
  const organizationIds = memberships.map(({ organization }) => organization.id);
  return organizationIds.find((id) => id === preferredId) ?? organizationIds[0] ?? null;
}

export function createSessionStore(adapters: PlatformAdapters): SessionStore {
  let lastWrite = Promise.resolve();
  let startedRefreshCount = 0;
  let appliedRefreshNumber = 0;

  return createStore<SessionState>((set, get) => {
    function setSession(session: Session | null): void {
      set({ session });
      if (!session) adapters.files.clearCache().catch(adapters.reportError);
      // Writes are chained so that a slow one cannot restore a session after sign-out.
      lastWrite = lastWrite.then(() => saveSession(adapters, session)).catch(adapters.reportError);
    }

    function fetchAccountByToken(token: string): Promise<Account> {
      return fetchAccount(actions.createClient({ token, language: i18n.language }));
    }

    function reportUnexpectedError(error: unknown): void {
      const isSignedOut = error instanceof ApiError && error.status === 401;
      if (!isSignedOut && !(error instanceof NetworkError)) adapters.reportError(error);
    }

    const actions: SessionActions = {
      createClient: ({ token, organizationId, language }) =>
        createApiClient({
          baseUrl: adapters.apiUrl,
          language,
          token,
          organizationId,
          onApiError({ status }) {
            if (!token || token !== get().session?.token) return;
            if (status === 401) setSession(null);
            if (status === 403 && organizationId) actions.refreshAccountInBackground();
          },
        }),

      async restoreSession() {
        try {
          set({ session: await loadSession(adapters) });
        } finally {
          set({ isRestored: true });
        }
      },

      async signIn(token) {
        const account = await fetchAccountByToken(token);
        setSession({ token, account, organizationId: selectOrganizationId(account, null) });
      },

      async signOut() {
        const { session } = get();
        if (!session) return;
        setSession(null);
        await queueRevocation(adapters, session.token);
        await sendQueuedRevocations(adapters);
      },

      switchOrganization(organizationId) {
        const { session } = get();
        if (
          session?.account.memberships.some(
            ({ organization }) => organization.id === organizationId,
          )
        ) {
          setSession({ ...session, organizationId });
        }
      },

      setUser(user) {
        const { session } = get();
        if (session?.account.user.id !== user.id) return;
        // A refresh that is still in flight holds the previous user.
        appliedRefreshNumber = startedRefreshCount;
        setSession({ ...session, account: { ...session.account, user } });
      },

      async refreshAccount(organizationId) {
        const token = get().session?.token;
        if (!token) return;
        const refreshNumber = ++startedRefreshCount;
        const account = await fetchAccountByToken(token);
        const { session } = get();
        if (session?.token !== token) return;
        if (refreshNumber > appliedRefreshNumber) {
          appliedRefreshNumber = refreshNumber;
          const activeId = selectOrganizationId(account, organizationId ?? session.organizationId);
          setSession({ token, account, organizationId: activeId });
        } else if (organizationId) {
          actions.switchOrganization(organizationId);
        }
      },

      refreshAccountInBackground() {
        actions.refreshAccount().catch(reportUnexpectedError);
      },
    };

    return { isRestored: false, session: null, actions };
  });
}
