import axios, { AxiosError, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { ApiError, NetworkError } from './errors';
import type {
  ApiPath,
  GetParameters,
  Method,
  OptionsArgument,
  RequestOptions,
  ResponseBody,
  TransportOptions,
  UploadFile,
} from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

export interface ApiClientConfig {
  baseUrl: string;
  language: string;
  token?: string | null;
  organizationId?: string | null;
  /** Observes each error response before the request rejects with it. */
  onApiError?: (error: ApiError) => void;
}

/** The options of any route. Callers get the route's own types from `ApiClient`. */
export interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  form?: Record<string, UploadFile | string | number | boolean | null | undefined>;
}

type SendRequest<M extends Method> = <Path extends ApiPath<M>>(
  url: Path,
  ...options: OptionsArgument<RequestOptions<M, Path>>
) => Promise<ResponseBody<M, Path>>;

export type ApiClient = { [M in Method]: SendRequest<M> } & {
  /** Returns the URL and headers of a GET route, for a native download or image view. */
  getSource<Path extends ApiPath<'get'>>(
    url: Path,
    ...options: OptionsArgument<GetParameters<Path>>
  ): { uri: string; headers: Record<string, string> };
};

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

function expandUrl(template: string, path: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = path[name];
    if (value === undefined) throw new Error(`Path parameter ${name} of ${template} is missing`);
    return encodeURIComponent(value);
  });
}

function createFormData(form: NonNullable<UntypedOptions['form']>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(form)) {
    if (value === undefined || value === null) continue;
    // React Native's FormData also accepts `{uri, name, type}`, which the DOM types omit.
    formData.append(name, typeof value === 'object' ? (value as Blob) : String(value));
  }
  return formData;
}

function convertError(error: AxiosError, elapsedMs: number): ApiError | NetworkError {
  const body = errorBodySchema.safeParse(error.response?.data);
  if (error.response && body.success) {
    const { code, message, fields } = body.data;
    return new ApiError({ status: error.response.status, code, message, fields: fields ?? {} });
  }
  // Android reports an expired timeout as a network failure.
  const timeoutMs = error.config?.timeout ?? 0;
  const isTimeout =
    error.code === AxiosError.ETIMEDOUT || (timeoutMs > 0 && elapsedMs >= timeoutMs);
  // A response without the API's error body came from a proxy or a captive portal. The axios error
  // is not kept as the cause because it holds the token.
  return new NetworkError({ isTimeout, cause: error.message });
}

/** Creates a client whose every request is sent as one user of one organization. */
export function createApiClient(config: ApiClientConfig): ApiClient {
  const headers: Record<string, string> = { 'Accept-Language': config.language };
  if (config.token) headers.Authorization = `Bearer ${config.token}`;
  if (config.organizationId) headers['X-Organization-Id'] = config.organizationId;

  const http = axios.create({
    baseURL: config.baseUrl,
    headers,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    responseType: 'json',
  });

  async function sendRequest(
    method: Method,
    url: string,
    options: UntypedOptions = {},
  ): Promise<unknown> {
    const { form, onUploadProgress } = options;
    const startedAt = Date.now();
    try {
      const response = await http.request<unknown>({
        method,
        url: expandUrl(url, options.path),
        params: options.query,
        data: form ? createFormData(form) : options.body,
        headers: {
          'Idempotency-Key': options.idempotencyKey,
          ...(form && { 'Content-Type': 'multipart/form-data' }),
        },
        signal: options.signal,
        timeout: options.timeoutMs ?? (form ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      });
      return response.data;
    } catch (caughtError) {
      if (isCancel(caughtError) || !isAxiosError(caughtError)) throw caughtError;
      const error = convertError(caughtError, Date.now() - startedAt);
      if (error instanceof ApiError) config.onApiError?.(error);
      throw error;
    }
  }

  const bindMethod = <M extends Method>(method: M): SendRequest<M> =>
    sendRequest.bind(null, method) as SendRequest<M>;

  const getSource = (url: string, { path, query }: UntypedOptions = {}): object => ({
    uri: http.getUri({ url: expandUrl(url, path), params: query }),
    headers,
  });

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    getSource: getSource as ApiClient['getSource'],
  };
}
