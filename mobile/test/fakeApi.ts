import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Method } from '../src/core/api/types';

export interface FakeRequest {
  method: Method;
  url: string;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

class FakeResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

class FakeTransportFailure {
  constructor(readonly code: string) {}
}

/** A response body, one of the failures below, or a (possibly async) function that returns either. */
type Reply = object | undefined | ((request: FakeRequest) => unknown);

export const NETWORK_FAILURE = new FakeTransportFailure(AxiosError.ERR_NETWORK);
export const TIMEOUT_FAILURE = new FakeTransportFailure(AxiosError.ETIMEDOUT);

export function createErrorResponse(
  status: number,
  code: string,
  message: string,
  fields: Record<string, string> = {},
) {
  return new FakeResponse(status, { code, message, fields });
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

const replies = new Map<string, Reply>();
let requests: FakeRequest[] = [];
let unexpectedRoutes: string[] = [];

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const request: FakeRequest = {
    method: config.method as Method,
    url: config.url ?? '',
    query: config.params ?? {},
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
  requests.push(request);

  const route = `${request.method} ${request.url}`;
  if (!replies.has(route)) unexpectedRoutes.push(route);
  const reply = replies.has(route) ? replies.get(route) : NETWORK_FAILURE;
  const result = typeof reply === 'function' ? await reply(request) : reply;
  if (result instanceof FakeTransportFailure)
    throw new AxiosError(result.code, result.code, config);

  const { status, body } = result instanceof FakeResponse ? result : new FakeResponse(200, result);
  const response = { status, statusText: '', data: JSON.stringify(body), headers: {}, config };
  if (status >= 400)
    throw new AxiosError(route, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  return response;
}

/** Replaces the network under the real API client. */
export const fakeApi = {
  /** Sets the reply to `url`, which has its path parameters filled in. */
  on(method: Method, url: string, reply?: Reply) {
    replies.set(`${method} ${url}`, reply);
  },
  /** Like `on`, but keeps a reply that the test has set. */
  setDefault(method: Method, url: string, reply?: Reply) {
    if (!replies.has(`${method} ${url}`)) fakeApi.on(method, url, reply);
  },
  getRequests(method: Method, url: string) {
    return requests.filter((request) => request.method === method && request.url === url);
  },
  getUnexpectedRoutes: () => unexpectedRoutes,
  reset() {
    axios.defaults.adapter = handleRequest;
    replies.clear();
    requests = [];
    unexpectedRoutes = [];
  },
};

/** A reply that stays in flight until the test calls `resolve`. */
export function createDeferredReply() {
  let resolve: (result: unknown) => void = () => {};
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { reply: () => promise, resolve };
}
