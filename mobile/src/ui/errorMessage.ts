import type { Namespace, TFunction } from 'i18next';

import { ApiError, NetworkError } from '../core/api/errors';

export type ErrorKind = 'offline' | 'network' | 'timeout' | 'forbidden' | 'notFound' | 'unexpected';

export function getErrorKind(error: unknown): ErrorKind {
  if (error instanceof NetworkError) return error.isTimeout ? 'timeout' : 'network';
  if (error instanceof ApiError && error.status === 403) return 'forbidden';
  if (error instanceof ApiError && error.status === 404) return 'notFound';
  return 'unexpected';
}

/** Whether the server refused with 403 or 404, which a retry does not change. */
export function isRefusal(error: unknown): boolean {
  return ['forbidden', 'notFound'].includes(getErrorKind(error));
}

/**
 * Returns user-facing text for `error`: the server's message for an `ApiError`, and never the
 * technical message of another exception. `t` may be bound to any namespace.
 */
export function getErrorMessage(error: unknown, t: TFunction<Namespace>): string {
  if (error instanceof ApiError && error.message) return error.message;
  return t(`errors.${getErrorKind(error)}.message`, { ns: 'common' });
}
