import { randomUUID } from 'node:crypto';
import type { TestClient } from '../../testing';
import type { Answers } from './answers';
import type { Scene } from './scene';

export interface Request {
  /** In the order of the path's parameters. */
  params?: unknown[];
  query?: Record<string, unknown>;
  /** A Buffer is sent as it is, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string | undefined>;
  /** The guest who owns the record, where it is not the scene's customer. */
  guest?: TestClient;
}

/** An operation, who may do it, and how to make a valid request for it on real records. */
export type Row = [
  operation: string,
  answers: Answers,
  prepare?: (scene: Scene) => Request | Promise<Request>,
];

/** Prepares a request that names one of the scene's records in its path. */
export const on =
  (record: keyof Scene, body?: unknown) =>
  async (scene: Scene): Promise<Request> => {
    const { id, guest } = await scene[record]();
    return { params: [id], body, guest };
  };

/** Prepares a read of a list, which has one of the scene's records in it. */
export const listing =
  (record: keyof Scene, query?: Request['query']) =>
  async (scene: Scene): Promise<Request> => {
    await scene[record]();
    return { query };
  };

export const isRead = (operation: string) => operation.startsWith('GET ');

/** Unlike `encodeURIComponent`, it can spell half of a surrogate pair, as a careless client would. */
function inUrl(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

export function send(caller: TestClient, operation: string, request: Request, key = randomUUID()) {
  const { params = [], query = {}, body } = request;
  const [method, template] = operation.split(' ');
  const unused = [...params];
  const path = template.replace(/\{\w+\}/g, () => inUrl(unused.shift() ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((each) => `${name}=${inUrl(each)}`),
  );
  const url = pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
  const type = body === undefined ? undefined : 'application/json';
  const options = { key, headers: { 'content-type': type, ...request.headers } };

  if (method === 'GET') return caller.get(url, options);
  const payload = Buffer.isBuffer(body) ? body : JSON.stringify(body);
  return caller[method.toLowerCase()](url, payload, options) as ReturnType<TestClient['get']>;
}
