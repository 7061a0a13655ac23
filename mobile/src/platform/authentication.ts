import type { Schema } from '../core/api/types';

/** The expected reasons why the system's passkey dialog returns no credential. */
export type PasskeyFailure = 'cancelled' | 'duplicate' | 'notFound' | 'unsupported';
export type PasskeyResult<Credential> = { credential: Credential } | { failure: PasskeyFailure };

export interface Passkeys {
  /** False in Expo Go and on operating systems without passkeys. */
  isSupported: boolean;
  createCredential(
    options: Schema<'PasskeyCreationOptions'>,
  ): Promise<PasskeyResult<Schema<'PasskeyRequest'>>>;
  getCredential(
    options: Schema<'PasskeySignInOptions'>,
  ): Promise<PasskeyResult<Schema<'PasskeySessionRequest'>>>;
}

export interface Biometrics {
  /** Whether a face or fingerprint is enrolled. */
  checkEnrollment(): Promise<boolean>;
  /** Resolves to true only if the system verified the user, by biometrics or the passcode. */
  verifyUser(promptMessage: string): Promise<boolean>;
}
