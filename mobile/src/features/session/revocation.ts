import { createApiClient } from '../../core/api/client';
import { ApiError, NetworkError } from '../../core/api/errors';
import { i18n } from '../../i18n';
import type { PlatformAdapters } from '../../platform/adapters';

const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

async function loadTokens({ secureStorage }: PlatformAdapters): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]') as string[];
}

function saveTokens({ secureStorage }: PlatformAdapters, tokens: string[]): Promise<void> {
  return secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
}

/** Keeps `token` until the server has revoked it, so that signing out works offline. */
export async function queueRevocation(adapters: PlatformAdapters, token: string): Promise<void> {
  await saveTokens(adapters, [...(await loadTokens(adapters)), token]);
}

export async function sendQueuedRevocations(adapters: PlatformAdapters): Promise<void> {
  for (const token of await loadTokens(adapters)) {
    const api = createApiClient({ baseUrl: adapters.apiUrl, language: i18n.language, token });
    try {
      await api.delete('/api/v1/auth/sessions/current');
    } catch (error) {
      if (error instanceof NetworkError) return;
      const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
      if (!isAlreadyRevoked) throw error;
    }
    const remainingTokens = (await loadTokens(adapters)).filter((other) => other !== token);
    await saveTokens(adapters, remainingTokens);
  }
}
