import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';

const LONGEST_OUTAGE_MS = 180_000;

/**
 * A device that behaves as the app does: after no answer, or a 5xx, it sends the same request again
 * under the same key, to whichever server `pickServer` gives. Any refusal fails the test.
 */
export function newCaller(pickServer: () => string, token?: string, deviceId = randomUUID()) {
  const address = `127.${randomBytes(3).join('.')}`;

  async function call(method: string, path: string, content?) {
    const isJson = content && content.constructor === Object;
    const headers = {
      'X-Device-Id': deviceId,
      'X-Forwarded-For': address,
      'Idempotency-Key': randomUUID(),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    };
    const body = isJson ? JSON.stringify(content) : content;

    for (const deadline = Date.now() + LONGEST_OUTAGE_MS; Date.now() < deadline; await sleep(300)) {
      const url = pickServer() + (path.startsWith('/api/') ? path : `/api/v1${path}`);
      const reply = await fetch(url, { method, headers, body, signal: AbortSignal.timeout(15_000) })
        .then(async (response) => ({ response, bytes: Buffer.from(await response.arrayBuffer()) }))
        .catch(() => undefined);
      if (!reply || reply.response.status >= 500) continue;

      const { response, bytes } = reply;
      if (!response.ok) throw new Error(`${method} ${path}: ${bytes}`);
      return response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes;
    }
    throw new Error(`${method} ${path}: service did not return`);
  }

  return {
    get: (path: string) => call('GET', path),
    post: (path: string, content?) => call('POST', path, content),
    withToken: (other: string) => newCaller(pickServer, other, deviceId),
  };
}

export async function photoForm() {
  const create = {
    width: 640,
    height: 480,
    channels: 3,
    background: `#${randomBytes(3).toString('hex')}`,
  };
  const form = new FormData();
  form.set('photo', new Blob([await sharp({ create }).jpeg().toBuffer()]), 'photo.jpg');
  return form;
}

export const reportOn = (policyNumber: string) => ({
  policyNumber,
  lossAt: new Date(Date.now() - 3_600_000).toISOString(),
  locationText: 'Main St and Elm St',
  description: 'Hit from behind at a red light.',
  injuries: false,
  reporterName: 'Made-up Reporter',
  reporterPhone: '860-555-0142',
});

export async function readFeed(integration, cursor = '0') {
  const events = [];
  for (;;) {
    const page = await integration.get(`/feed?cursor=${cursor}`);
    events.push(...page.items);
    cursor = page.nextCursor;
    if (page.asOf) return { events, cursor };
  }
}
