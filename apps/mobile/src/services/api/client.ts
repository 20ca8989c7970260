import { ApiError, createApiClient, type ApiClient } from '@insurance/api-client';
import { apiOrigin } from '../../platform/installation';
import { accessTokenOf, sendAsAccount } from './as-account';
import { callerNow, type Caller } from './caller';
import { headersWith, sendWith } from './transport';

function sendAs(caller: Caller, request: Request, timeoutMs?: number): Promise<Response> {
  return 'accountId' in caller
    ? sendAsAccount(caller.accountId, request, timeoutMs)
    : sendWith(caller.token, request, timeoutMs);
}

/** Calls as whoever is signed in at the time, or else as nobody. */
export const api = createApiClient(apiOrigin, (request) => sendAs(callerNow(), request));

export function apiAs(caller: Caller, { timeoutMs }: { timeoutMs?: number } = {}): ApiClient {
  return createApiClient(apiOrigin, (request) => sendAs(caller, request, timeoutMs));
}

/** A record's `url` or `pdfUrl`, always on our own API, so that no token can go elsewhere. */
export function absoluteUrl(url: string): string {
  const { pathname, search } = new URL(url, apiOrigin);
  return apiOrigin + pathname + search;
}

/** Fetches a file. An error page is thrown, so that it can never be kept as the file. */
export async function fetchAs(caller: Caller, url: string, timeoutMs?: number): Promise<Response> {
  const response = await sendAs(caller, new Request(absoluteUrl(url)), timeoutMs);
  if (!response.ok) throw new ApiError('refused', await response.json());
  return response;
}

/** For native views that fetch by themselves. */
export async function headersFor(caller: Caller): Promise<Record<string, string>> {
  return headersWith('accountId' in caller ? await accessTokenOf(caller.accountId) : caller.token);
}
