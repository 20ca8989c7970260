import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isFullSize } from '../testing';
import { readDocument } from './testing/document';
import { isRead, send } from './testing/request';
import { spoil, spoilingsOf, type Spoiling } from './testing/spoil';
import { firstAllowed, startWithCallers, table } from './testing/table';

const { api, prepare } = await startWithCallers();
const document = await readDocument(api);

const RUNS_PER_PART = isFullSize ? 10 : 1;
const HANG_MS = 60_000;

// Reads come last, so that they also meet the odd values that the writes have stored.
const rows = [...table].sort(([a], [b]) => Number(isRead(a)) - Number(isRead(b)));
let seed = fc.readConfigureGlobal().seed;

test.each(rows.map((row) => [row[0], row] as const))('%s', async (operation, row) => {
  async function start() {
    const { request, as } = await prepare(row);
    return { request, caller: await as(firstAllowed(row)) };
  }
  let valid = await start();
  let isUsedUp = false;

  async function isAnsweredWell(spoiling: Spoiling) {
    if (isUsedUp) valid = await start();
    const reply = await send(valid.caller, operation, spoil(valid.request, spoiling));
    isUsedUp = reply.status === 429 || (reply.status < 300 && !isRead(operation));

    expect(reply.status).toBeLessThan(500);
    expect(document.misfit(operation, reply)).toBeUndefined();
  }

  const parts = spoilingsOf(document.operations[operation], valid.request, !isRead(operation));

  for (const part of parts) {
    // A seed of its own for each part, or they would all try the same few values.
    const options = { seed: (seed += 7919), numRuns: RUNS_PER_PART, timeout: HANG_MS };
    await fc.assert(fc.asyncProperty(fc.noShrink(fc.noBias(part)), isAnsweredWell), options);
  }
});

test('no job that those requests left behind fails', async () => {
  await api.runJobs();
  expect(api.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
});
