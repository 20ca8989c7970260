import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;

/**
 * Sends a request and lets only the API's own answers through. A Wi-Fi login page or a proxy's error
 * page can come with any status, so an answer without the API's mark counts as no answer.
 */
export async function send(request: Request, timeoutMs = TIMEOUT_MS): Promise<Response> {
  // Phones have neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const cancel = () => controller.abort();
  let timedOut = false;
  const timer = setTimeout(() => {
    timedOut = true;
    cancel();
  }, timeoutMs);
  request.signal.addEventListener('abort', cancel);

  try {
    const response = await fetch(request, { signal: controller.signal });
    if (!response.headers.has('X-Insurer-Api')) throw new ApiError('unreachable');
    // A signal can fade between the headers and the body, so the time limit covers both.
    await response.clone().arrayBuffer();
    return response;
  } catch {
    throw new ApiError(timedOut ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', cancel);
  }
}
