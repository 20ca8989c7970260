import { randomBytes, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';

interface Options {
  /** The Idempotency-Key. */
  key?: string;
  headers?: Record<string, string | undefined>;
}

export type TestClient = ReturnType<typeof createClient>;

/** A caller with a device and a network address of its own, so that tests share no rate limit. */
export function createClient(
  app: FastifyInstance,
  token?: string,
  deviceId: string = randomUUID(),
  address = `127.${randomBytes(3).join('.')}`,
) {
  const call =
    (method) =>
    async (path: string, payload?, options: Options = {}) => {
      const headers = {
        'x-device-id': deviceId,
        authorization: token && `Bearer ${token}`,
        'idempotency-key': options.key,
        ...options.headers,
      };
      const response = await app.inject({
        method,
        url: path.startsWith('/api/') ? path : `/api/v1${path}`,
        headers: Object.fromEntries(Object.entries(headers).filter(([, value]) => value)),
        remoteAddress: address,
        payload,
      });
      const isJson = String(response.headers['content-type']).includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.body,
        bytes: response.rawPayload,
      };
    };

  return {
    token,
    deviceId,
    address,
    get: (path: string, options?: Options) => call('GET')(path, undefined, options),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    /** The same device, with another token or none. */
    withToken: (other?: string) => createClient(app, other, deviceId, address),
  };
}
