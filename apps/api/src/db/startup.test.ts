import { spawnSync } from 'node:child_process';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, inject, onTestFinished, test } from 'vitest';
import { closeContext, openContext } from '../context';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { declareJobs } from '../setup';
import { emptyDatabase, isOnServer } from '../testing/database';
import { lockFolder } from './folder-lock';
import { claimInstallation } from './installation';

test('a folder is refused while its process lives, and taken over once it has died', async () => {
  const folder = await mkdtemp(join(inject('scratch'), 'lock-'));
  await writeFile(join(folder, 'lock'), `${process.ppid} 0`);
  await expect(lockFolder(folder)).rejects.toThrow('Another process is using');

  await writeFile(join(folder, 'lock'), `${spawnSync(process.execPath, ['-v']).pid} 0`);
  await expect(lockFolder(folder)).resolves.toBeTypeOf('function');
});

test('processes migrate together, and refuse a database that is not theirs', async () => {
  const database = await emptyDatabase();
  onTestFinished(database.drop);
  const settings = readSettings(database.environment);
  async function start() {
    const context = await openContext(settings, createLog(settings));
    await declareJobs(context);
    return context;
  }

  const contexts = await Promise.all(Array.from({ length: isOnServer ? 4 : 1 }, start));
  expect(new Set(contexts.map((context) => context.integrationKey)).size).toBe(1);

  const { db } = contexts[0];
  await expect(claimInstallation(db, { ...settings, mode: 'production' })).rejects.toThrow(
    'made in demo mode',
  );
  await expect(claimInstallation(db, { ...settings, ENCRYPTION_KEY: 'another' })).rejects.toThrow(
    'ENCRYPTION_KEY is not the key',
  );

  await db.execute(sql`insert into migrations (hash, created_at) values ('later', 9999999999999)`);
  await Promise.all(contexts.map(closeContext));
  await expect(start()).rejects.toThrow('newer release');
});
