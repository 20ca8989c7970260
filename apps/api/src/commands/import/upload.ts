import { createReadStream } from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import type { z } from 'zod';
import { API_PREFIX } from '../../http/api';
import type { problemSchema } from '../../http/problem';
import type { ImportResult } from '../../modules/imports';
import { StartupError } from '../../startup-error';
import type { BookFile } from './files';
import type { Target } from './target';

export type Refusal = z.infer<typeof problemSchema>;

/** Not `fetch`, which gives up after five minutes, while a large file is still being written. */
function post(url: URL, key: string, file: BookFile, onSent: (bytes: number) => void) {
  const headers = {
    Authorization: `Bearer ${key}`,
    'Content-Type': 'text/csv',
    'Content-Length': file.size,
  };
  return new Promise<IncomingMessage>((resolve, reject) => {
    const { request } = url.protocol === 'https:' ? https : http;
    const call = request(url, { method: 'POST', headers, agent: false }, resolve);
    const content = createReadStream(file.path);
    call.on('error', reject).on('close', () => content.destroy());
    content.on('error', (error) => call.destroy(error));
    content.on('data', () => onSent(content.bytesRead)).pipe(call);
  });
}

export async function upload(
  { url, key }: Target,
  file: BookFile,
  query: Record<string, string>,
  onSent: (bytes: number) => void,
): Promise<ImportResult | Refusal> {
  const address = new URL(`${API_PREFIX}/imports/${file.kind}?${new URLSearchParams(query)}`, url);
  const reply = await post(address, key, file, onSent).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'ECONNREFUSED'
        ? `No server answers at ${url.origin}. Start it with \`npm start\`, or give --url.`
        : `The call to ${url.origin} failed (${error.code ?? error.message}). It is safe to run this again.`,
    );
  });

  try {
    if (!reply.headers['x-insurer-api']) {
      throw new StartupError(
        `${url.origin} answered ${reply.statusCode}, but not as this API does.`,
      );
    }
    if (reply.statusCode === 401 || reply.statusCode === 403) {
      throw new StartupError(`${url.origin} refused the key. Check INTEGRATION_API_KEY.`);
    }
    return (await json(reply)) as ImportResult | Refusal;
  } finally {
    reply.destroy();
  }
}
