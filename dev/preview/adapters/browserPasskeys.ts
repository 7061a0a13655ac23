import type {
  PasskeyFailure,
  PasskeyResult,
  Passkeys,
} from '../../../mobile/src/platform/authentication';

const FAILURES: Partial<Record<string, PasskeyFailure>> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'duplicate',
  // The page's host is not the relying party's domain.
  SecurityError: 'unsupported',
};

async function awaitResult<Json>(
  request: Promise<Credential | null>,
): Promise<PasskeyResult<Json>> {
  try {
    return { credential: ((await request) as PublicKeyCredential).toJSON() as Json };
  } catch (error) {
    const failure = error instanceof DOMException ? FAILURES[error.name] : undefined;
    if (failure) return { failure };
    throw error;
  }
}

export const browserPasskeys: Passkeys = {
  isSupported: 'PublicKeyCredential' in window,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return awaitResult(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return awaitResult(navigator.credentials.get({ publicKey }));
  },
};
