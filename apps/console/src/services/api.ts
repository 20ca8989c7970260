import { ApiError, createApiClient, send, type ProblemDocument } from '@insurance/api-client';
import { getSession, setSession } from './session';

export { unwrap, type Schemas } from '@insurance/api-client';

const AWAY_AFTER_MS = 60_000;

let lastInputAt = Date.now();
for (const type of ['keydown', 'pointerdown', 'wheel']) {
  window.addEventListener(type, () => (lastInputAt = Date.now()), { capture: true, passive: true });
}

async function sendAsStaff(request: Request, timeoutMs?: number) {
  const token = getSession()?.accessToken;
  if (token) request.headers.set('Authorization', `Bearer ${token}`);
  // The console is in English, whatever the browser prefers.
  request.headers.set('Accept-Language', 'en');
  // Polls keep a session alive while someone is at the desk, and not once they have left it.
  if (Date.now() - lastInputAt > AWAY_AFTER_MS) request.headers.set('X-Background', '1');

  const response = await send(request, timeoutMs);
  const session = getSession();
  if (response.status === 401 && token && session?.accessToken === token) {
    setSession({ ...session, accessToken: null });
  }
  return response;
}

export const api = createApiClient(location.origin, (request) => sendAsStaff(request));

const UPLOAD_TIMEOUT_MS = 30 * 60_000;

/** Spread into a call to send a file as its whole body, with the time that it takes. */
export function fileBody(file: Blob, contentType: string) {
  return {
    body: '',
    bodySerializer: () => file,
    headers: { 'Content-Type': contentType },
    fetch: (request: Request) => sendAsStaff(request, UPLOAD_TIMEOUT_MS),
  };
}

/** A `url` or `pdfUrl` from a reply, which a plain link cannot open because it needs the token. */
export async function fetchFile(url: string): Promise<Blob> {
  const response = await sendAsStaff(new Request(url), 60_000);
  if (!response.ok) throw new ApiError('refused', (await response.json()) as ProblemDocument);
  return response.blob();
}

export async function downloadFile(url: string, filename: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchFile(url));
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}
