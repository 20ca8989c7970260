import createClient, { type Client } from 'openapi-fetch';
import { ApiError, type ProblemDocument } from './api-error';
import type { components, paths } from './schema.generated';
import { send } from './transport';

export { ApiError, problemOf, type ProblemDocument } from './api-error';
export { send } from './transport';
export type { paths };
export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

/** `origin` is where the server is; `fetch` is the place to add credentials before `send`. */
export function createApiClient(
  origin: string,
  fetch: (request: Request) => Promise<Response> = (request) => send(request),
): ApiClient {
  return createClient<paths>({ baseUrl: `${origin}/api/v1`, fetch });
}

interface Reply<Data> {
  data?: Data;
  error?: ProblemDocument;
  response: Response;
}

/** The data of a call, or an `ApiError`: `await unwrap(api.GET('/policies'))`. */
export async function unwrap<Data>(call: Reply<Data> | Promise<Reply<Data>>): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw new ApiError('refused', error);
  return data as Data;
}
