/** NHTSA's makes and models, as scripts/extract-vehicle-data.ts writes them: a line for each maker. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { paths } from '../../paths';

export type ModelRule = [
  pattern: string,
  firstYear: number,
  lastYear: number | null,
  make: string,
  model: string,
];

export interface Maker {
  makes: string[];
  models: ModelRule[];
}

/** In large chunks, since each one waits its turn on the event loop. */
async function unpack() {
  const packed = await readFile(join(paths.data, 'vehicles.tsv.gz'));
  return promisify(gunzip)(packed, { chunkSize: 4 * 1024 * 1024 });
}

// Unpacked off the event loop on first use, and kept as bytes: only the line asked for is parsed.
let table: Buffer | undefined;

export async function makerOf(vin: string): Promise<Maker | undefined> {
  table ??= await unpack();

  // Small makers share a code that ends in 9, and are told apart further along.
  const code = vin[2] === '9' ? vin.slice(0, 3) + vin.slice(11, 14) : vin.slice(0, 3);
  const heading = `\n${code}\t`;
  const found = table.indexOf(heading);
  if (found < 0) return;
  const start = found + heading.length;
  return JSON.parse(table.toString('utf8', start, table.indexOf('\n', start))) as Maker;
}
