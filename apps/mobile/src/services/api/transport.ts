import { ApiError, createApiClient, send } from '@insurance/api-client';
import { apiOrigin } from '../../platform/installation';
import { currentLanguage } from '../i18n';
import { watchCall } from '../online';
import { idleMs } from '../session';
import { deviceId } from './device';

/** A call that no touch led to is a poll or a retry, which must not keep the session alive. */
const JUST_TOUCHED_MS = 20_000;

export function headersWith(token: string | null | undefined): Record<string, string> {
  return {
    'X-Device-Id': deviceId(),
    'Accept-Language': currentLanguage(),
    ...(idleMs() > JUST_TOUCHED_MS && { 'X-Background': '1' }),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

export async function sendWith(token: string | null, request: Request, timeoutMs?: number) {
  for (const [name, value] of Object.entries(headersWith(token))) request.headers.set(name, value);
  const call = watchCall();
  try {
    const response = await send(request, timeoutMs);
    call.answered();
    return response;
  } catch (error) {
    const unreachable = error instanceof ApiError && error.failure === 'unreachable';
    if (unreachable && !request.signal.aborted) call.failed();
    throw error;
  }
}

/** Calls as nobody, whoever is signed in. */
export const anonymous = createApiClient(apiOrigin, (request) => sendWith(null, request));
