import { Passkey, type PasskeyError } from 'react-native-passkey';

import type { PasskeyFailure, PasskeyResult, Passkeys } from '../authentication';
import { isExpoGo } from './expoGo';

const FAILURES: Partial<Record<string, PasskeyFailure>> = {
  UserCancelled: 'cancelled',
  Interrupted: 'cancelled',
  TimedOut: 'cancelled',
  CredentialAlreadyExists: 'duplicate',
  NoCredentials: 'notFound',
  NoCreateOption: 'unsupported',
  NotSupported: 'unsupported',
};

async function awaitResult<Credential>(
  request: Promise<Credential>,
): Promise<PasskeyResult<Credential>> {
  try {
    return { credential: await request };
  } catch (error) {
    // react-native-passkey rejects with a plain object.
    const { error: code, message } = error as PasskeyError;
    const failure = FAILURES[code];
    if (failure) return { failure };
    throw new Error(`The passkey request failed with ${code}: ${message}`, { cause: error });
  }
}

export const passkeys: Passkeys = {
  isSupported: !isExpoGo && Passkey.isSupported(),
  createCredential: (options) => awaitResult(Passkey.create(options)),
  getCredential: (options) => awaitResult(Passkey.get(options)),
};
