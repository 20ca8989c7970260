import { API_MARK, json, problem } from '../../../testing';
import type { Sent } from './phone-fetch';

const textOf = (bytes) => new TextDecoder().decode(bytes ?? undefined);

/** A claims API that keeps its idempotency keys. A test can `interfere` before it answers. */
export function createInsurer() {
  const made = new Map<string, object>();
  const insurer = {
    claims: [],
    calls: [] as Sent[],
    interfere: (_sent: Sent, answer: () => Response): Response | Promise<Response> => answer(),
    posted: (ending: string) =>
      insurer.calls.filter(({ method, path }) => method === 'POST' && path.endsWith(ending)),
    async transfer(sent: Sent) {
      insurer.calls.push(sent);
      return insurer.interfere(sent, () => answer(sent));
    },
  };

  function create({ path, headers, body }: Sent) {
    const idempotencyKey = headers['idempotency-key'];
    const now = new Date().toISOString();
    const record = { id: `record-${made.size}`, idempotencyKey, createdAt: now };
    const claim = insurer.claims.find(({ id }) => path.includes(id));
    if (path.endsWith('/photos')) {
      claim.photos.push({ ...record, url: '/photo', thumbnailUrl: '/thumbnail' });
      return claim.photos.at(-1);
    }
    const fields = { ...JSON.parse(textOf(body)), ...record };
    if (path.endsWith('/messages')) {
      claim.messages.push({ ...fields, sentAt: now });
      return claim.messages.at(-1);
    }
    insurer.claims.push({
      ...fields,
      number: `CL-${insurer.claims.length + 1}`,
      status: 'reported',
      token: headers.authorization ? undefined : `token-${record.id}`,
      events: [{ status: 'reported', at: now, note: '' }],
      messages: [],
      photos: [],
    });
    return insurer.claims.at(-1);
  }

  function answer(sent: Sent) {
    const key = sent.headers['idempotency-key'];
    if (key) {
      made.set(key, made.get(key) ?? create(sent));
      return json(made.get(key), 201);
    }
    if (sent.path === '/health' || sent.method !== 'GET') return json({});
    const claim = insurer.claims.find(({ id }) => sent.path === `/claims/${id}`);
    if (!claim) return problem('not_found');

    const ETag = `"${JSON.stringify(claim).length}"`;
    const headers = { ...API_MARK, ETag };
    if (sent.headers['if-none-match'] === ETag) return new Response(null, { status: 304, headers });
    return Response.json(claim, { headers });
  }

  return insurer;
}
