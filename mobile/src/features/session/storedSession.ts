import type { PlatformAdapters } from '../../platform/adapters';
import type { Account } from './account';

export const TOKEN_KEY = 'sessionToken';
export const SESSION_KEY = 'session';

export interface Session {
  token: string;
  account: Account;
  /** Null until the user belongs to an organization. */
  organizationId: string | null;
}

type SessionStorage = Pick<PlatformAdapters, 'secureStorage' | 'storage'>;

/** Reads the session without the network or React, so background tasks can call it too. */
export async function loadSession({
  secureStorage,
  storage,
}: SessionStorage): Promise<Session | null> {
  const [token, json] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    storage.getItem(SESSION_KEY),
  ]);
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  if (token === null || json === null) return null;
  return { ...(JSON.parse(json) as Omit<Session, 'token'>), token };
}

export async function saveSession(
  { secureStorage, storage }: SessionStorage,
  session: Session | null,
): Promise<void> {
  if (session === null) {
    await Promise.all([secureStorage.removeItem(TOKEN_KEY), storage.removeItem(SESSION_KEY)]);
    return;
  }
  const { token, ...details } = session;
  await secureStorage.setItem(TOKEN_KEY, token);
  await storage.setItem(SESSION_KEY, JSON.stringify(details));
}
