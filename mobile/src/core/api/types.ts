import type { components, paths } from './schema.generated';

/** A schema of the OpenAPI file, such as `Schema<'OrganizationResponse'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The URL templates that accept method `M`. */
export type ApiPath<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];

/** React Native uploads a file by its URI; a browser uploads a `Blob`. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOptions<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : Operation extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? { body: Body }
    : Operation extends { requestBody?: { content: { 'multipart/form-data': infer Form } } }
      ? { form: Omit<Form, 'file'> & { file: UploadFile } }
      : never;

export interface TransportOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** The `path` and `query` parameters of a GET route. */
export type GetParameters<Path extends ApiPath<'get'>> = ParameterOptions<paths[Path]['get']>;

export type RequestOptions<M extends Method, Path extends ApiPath<M>> = TransportOptions &
  ParameterOptions<paths[Path][M]> &
  BodyOptions<paths[Path][M]>;

/** A rest parameter that may be omitted when `Options` has no required property. */
export type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

export type ResponseBody<M extends Method, Path extends ApiPath<M>> = paths[Path][M] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The GET routes that return a `Page`. */
export type PagedPath = {
  [Path in ApiPath<'get'>]: ResponseBody<'get', Path> extends Page<unknown> ? Path : never;
}[ApiPath<'get'>];
