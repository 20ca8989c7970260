import { randomUUID } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { eq } from 'drizzle-orm';
import { describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { importBook } from '../../commands/import';
import { auditEntries } from '../../db/schema/audit';
import { saveDemoAccess } from '../../demo-access';
import { startApi } from '../../testing';
import { importFile } from './import-file';
import { counts, csv, importer, policyRow } from './testing/files';
import { spellings } from './testing/real-files';

const api = await startApi();
const { send, faultsIn, stored } = importer(api);

describe('files', () => {
  test.each(Object.entries(spellings))('%s give the clean result', async (_name, spell) => {
    const rows = [policyRow(), policyRow({ amount_due: '-42.10' })];
    await send('policies', rows);
    expect(await send('policies', spell(rows))).toEqual(counts(0, 0, 2));
  });

  test('every fault is placed by line and column, and nothing is written', async () => {
    const good = policyRow({ street: '1 Long Rd\r\nFloor 2' });
    const rows = [
      good,
      policyRow({ account_number: '1.2E+11', due_date: '3/1/24' }),
      policyRow({ as_of: '2999-01-01' }),
      policyRow({ expiry_date: '2023-01-01' }),
      { ...good, amount_due: '1.00' },
    ];
    expect(await faultsIn('policies', `Title\n\n${csv(rows)}a,b\n`)).toEqual([
      '6 due_date',
      '6 account_number',
      '7 as_of',
      '8 expiry_date',
      '9 amount_due',
      '11 customer_id',
    ]);
    expect(await stored(good.policy_number)).toBeUndefined();
  });

  const header = 'policy_number,name,limit,deductible,vin\n';
  test.each([
    ['nothing', '', ['1']],
    ['a workbook', Buffer.from('504b03041400', 'hex'), ['1']],
    ['a missing column', 'policy_number,name,limit\n', ['1 deductible']],
    ['a column twice', `Name,${header}`, ['1 name']],
    ['an unquoted comma', `${header}A,Liability,$100,000,,\n`, ['2']],
    ['an open quote', `${header}\nA,"Liability,1,,\nB,Towing,1,,\n`, ['3']],
    ['a NUL', `${header}A,Lia\0bility,1,,\n`, ['2 name']],
    ['an endless cell', header + 'x'.repeat(300_000), ['2']],
    ['endless separators', header + ','.repeat(300_000), ['2']],
    ['an unknown policy', `${header}A,Liability,1,,\n`, ['2 policy_number']],
  ])('%s is refused', async (_name, file, faults) => {
    expect(await faultsIn('coverages', file)).toEqual(faults);
  });

  test('the list of errors is cut off, and says so', async () => {
    const refusal = await send('coverages', header + 'A,,1,,\n'.repeat(500));
    expect(refusal).toMatchObject({ status: 422, code: 'import_refused_early' });
    expect(refusal.errors).toHaveLength(100);
  });

  test('text stays text, and a repeated row counts once', async () => {
    const row = policyRow({ holder_name: "\\. \\N '); drop table policies; --" });
    expect(await send('policies', [row, row])).toEqual(counts(1, 0, 1));
    expect((await stored(row.policy_number)).holderName).toBe(row.holder_name);
  });

  test('a stalled sender holds up neither reads nor other imports', async () => {
    const [first, ...rest] = csv([policyRow()]).split(/(?<=\n)/);
    const slow = new PassThrough();
    slow.write(first);
    const result = importFile(api.context, 'policies', slow);
    expect(await send('policies', [policyRow()])).toEqual(counts(1, 0, 0));
    slow.end(rest.join(''));
    expect(await result).toEqual(counts(1, 0, 0));
  });
});

describe('the route', () => {
  test('is for admins and the integration key, and is audited', async () => {
    const post = (caller) =>
      caller.post('/imports/policies', csv([policyRow()]), {
        headers: { 'content-type': 'text/plain' },
      });
    const admin = await api.admin();
    const callers = [api.visitor(), await api.customer(), await api.handler(), admin];
    const replies = await Promise.all(callers.map(post));
    expect(replies.map(({ status }) => status)).toEqual([401, 403, 403, 200]);
    expect(
      await api.db.select().from(auditEntries).where(eq(auditEntries.actorId, admin.user.id)),
    ).toMatchObject([{ action: 'book.imported', detail: { kind: 'policies', created: 1 } }]);
  });

  test('writes nothing in a dry run, even a misspelled one', async () => {
    const row = policyRow();
    expect(await send('policies?dryRun=true', [row])).toEqual(counts(1, 0, 0));
    expect(await send('policies?dry_run=true', [row])).toMatchObject({ status: 422 });
    expect(await stored(row.policy_number)).toBeUndefined();
  });

  test('answers a repeated Idempotency-Key as it first did', async () => {
    const [rows, options] = [[policyRow()], { key: randomUUID() }];
    await send('policies', rows, options);
    expect(await send('policies', rows, options)).toEqual(counts(1, 0, 0));
    expect((await send('policies', [policyRow()], options)).code).toBe('idempotency_key_reused');
  });
});

test('the command finds the demo, and checks and imports a new book in the right order', async () => {
  const folder = await mkdtemp(join(inject('scratch'), 'book-'));
  const url = await api.app.listen({ host: '127.0.0.1', port: 0 });
  await saveDemoAccess(folder, { url, key: api.context.integrationKey });
  const printed: string[] = [];
  for (const level of ['log', 'error']) {
    vi.spyOn(console, level).mockImplementation((line) => printed.push(line));
  }
  onTestFinished(() => void vi.restoreAllMocks());
  const run = (names, options = {}, env = {}) =>
    importBook(names, options, { DATA_DIR: folder, ...env });

  const row = policyRow();
  const { policy_number } = row;
  const coverages = join(folder, 'a.csv');
  await writeFile(
    coverages,
    csv([{ policy_number, name: 'Towing', limit: '$75', deductible: '' }]),
  );
  await writeFile(join(folder, 'b.csv'), csv([row]));

  expect(await run([coverages])).toBe(1);
  expect(printed[0]).toContain('a.csv, line 2, column policy_number: ');
  expect(await run([join(folder, 'none.csv')])).toBe(2);
  expect(await run([folder], {}, { INTEGRATION_API_KEY: 'wrong' })).toBe(2);
  expect(await run([folder], { dryRun: true })).toBe(0);
  expect(
    await run([folder], {}, { npm_lifecycle_event: 'import', npm_config_dry_run: 'true' }),
  ).toBe(0);
  expect(await stored(policy_number)).toBeUndefined();

  expect(await run([folder])).toBe(0);
  expect(printed.at(-1)).toContain('a.csv (coverages): 1 created, 0 updated, 0 unchanged');
  expect((await stored(policy_number)).coverages).toMatchObject([{ name: 'Towing' }]);
});
