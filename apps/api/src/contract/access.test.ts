import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { auditEntries } from '../db/schema/audit';
import { teen } from '../modules/changes/testing/steps';
import { testPassword, type TestClient } from '../testing';
import { anyone, YES } from './testing/answers';
import { readDocument } from './testing/document';
import { isRead, send, type Row } from './testing/request';
import { newPassword } from './testing/rows/accounts';
import { newScene } from './testing/scene';
import { firstAllowed, roadsideKey, startWithCallers, table, type Who } from './testing/table';

const { api, prepare } = await startWithCallers();
const document = await readDocument(api);

const insiders: Who[] = ['handler', 'admin', 'integration', 'roadside'];
const outcomeOf = ({ status }) => (status >= 200 && status < 300 ? YES : status);

test('every operation in the OpenAPI document has a row', () => {
  const inTable = new Set(table.map(([operation]) => operation));
  expect([...inTable].sort()).toEqual(Object.keys(document.operations).sort());
});

/** Signing in costs more than most requests, so a user serves until they have changed something. */
const signedIn = new Map<Who, TestClient>();
const reusable: Who[] = ['otherCustomer', 'handler', 'admin'];

test.each(table.map((row) => [row[0], row] as const))('%s', async (operation, row) => {
  const [, answers] = row;
  // The refused go first, so that the same request then succeeding shows that it was a valid one.
  const everyone = Object.keys(answers) as Who[];
  everyone.sort((a, b) => Number(answers[a] === YES) - Number(answers[b] === YES));
  let prepared: Awaited<ReturnType<typeof prepare>> | undefined;

  for (const who of everyone) {
    prepared ??= await prepare(row);
    const { scene, request } = prepared;
    const caller = signedIn.get(who) ?? (await prepared.as(who));
    if (reusable.includes(who)) signedIn.set(who, caller);
    const isStaffAction = insiders.includes(who) && answers !== anyone && !isRead(operation);
    const auditedBefore = isStaffAction && (await api.db.$count(auditEntries));
    const reply = await send(caller, operation, request);
    const said = `As ${who}: ${reply.bytes.toString().slice(0, 300)}`;

    expect(outcomeOf(reply), said).toBe(answers[who]);
    expect(document.misfit(operation, reply), said).toBeUndefined();
    if (who !== 'owner' && !insiders.includes(who) && answers !== anyone) {
      expect(
        scene.secrets.filter((secret) => reply.bytes.includes(secret)),
        said,
      ).toEqual([]);
    }
    if (isStaffAction) {
      const isAudited = (await api.db.$count(auditEntries)) > auditedBefore;
      expect(isAudited, `Audited as ${who}`).toBe(answers[who] === YES);
    }
    if (answers[who] === YES && !isRead(operation)) {
      prepared = undefined;
      signedIn.delete(who);
    }
  }
});

test("a guest's report or request stays closed to the holder of the policy that it names", async () => {
  const scene = await newScene(api);
  const { customer } = scene;
  const [claim, tow] = [await scene.guestClaim(), await scene.guestTow()];

  expect((await customer.get(`/claims/${claim.id}`)).status).toBe(404);
  expect((await customer.post(`/claims/${claim.id}/join`)).status).toBe(404);
  expect((await customer.get(`/service-requests/${tow.id}`)).status).toBe(404);
  expect((await customer.get('/claims')).body.items).toEqual([]);
  expect((await customer.get('/service-requests')).body.items).toEqual([]);
});

function creates([operation]: Row) {
  const { responses, parameters = [] } = document.operations[operation];
  return 201 in responses || parameters.some(({ name }) => name === 'Idempotency-Key');
}

test.each(table.filter(creates).map((row) => [row[0], row] as const))(
  '%s makes nothing more under the same Idempotency-Key',
  async (operation, row) => {
    const { request, as } = await prepare(row);
    const caller = await as(firstAllowed(row));
    const key = randomUUID();
    const first = await send(caller, operation, request, key);
    const auditedBefore = await api.db.$count(auditEntries);
    const repeat = await send(caller, operation, request, key);

    expect([outcomeOf(first), repeat.status]).toEqual([YES, first.status]);
    expect({ ...repeat.body, token: undefined }).toEqual({ ...first.body, token: undefined });
    expect(await api.db.$count(auditEntries)).toBe(auditedBefore);
  },
);

test('after all of that, no log line or table holds a password, token, key or license number', async () => {
  const { rows: tables } = await api.context.connection.executeSql(
    `select table_schema || '.' || table_name as name from information_schema.tables
     where table_schema in ('public', 'pgboss') and table_type = 'BASE TABLE'`,
  );
  const secrets = [testPassword, newPassword, roadsideKey, teen.licenceNumber, 'T98765432'];
  const anySecret = [...secrets, '(access|refresh|guest)_[\\w-]{43}', 'invitation#'].join('|');

  for (const { name } of tables) {
    const holding = `select entry::text from ${name} entry where entry::text ~ $1 limit 1`;
    expect((await api.context.connection.executeSql(holding, [anySecret])).rows, name).toEqual([]);
  }
  const personal = new RegExp(`${anySecret}|${api.context.integrationKey}|@example|Philippa`);
  expect(api.logLines.filter((line) => personal.test(line))).toEqual([]);
});
