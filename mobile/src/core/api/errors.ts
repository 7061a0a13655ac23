export interface ApiErrorDetails {
  status: number;
  code: string;
  /** Written for the user, in their language. */
  message: string;
  /** Maps the name of an invalid field to its message. */
  fields?: Record<string, string>;
}

/** The server answered with an error response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor({ status, code, message, fields = {} }: ApiErrorDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** No response from the API arrived, so the server may or may not have applied the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly isTimeout: boolean;

  constructor({ isTimeout = false, cause }: { isTimeout?: boolean; cause?: unknown } = {}) {
    super(isTimeout ? 'The request timed out' : 'The API is unreachable', { cause });
    this.isTimeout = isTimeout;
  }
}
