import { createHmac, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { only, type Database } from './engine';
import { installation } from './schema/installation';

/** The value that was first stored under a name, which is `value` if there was none. */
async function firstValue(db: Database, name: string, value: string): Promise<string> {
  await db.insert(installation).values({ name, value }).onConflictDoNothing();
  return only(await db.select().from(installation).where(eq(installation.name, name))).value;
}

/** Checks that the database belongs with these settings. The demo makes the keys that it lacks. */
export async function claimInstallation(db: Database, settings: Settings) {
  const mode = await firstValue(db, 'mode', settings.mode);
  if (mode !== settings.mode) {
    throw new StartupError(
      `This database was made in ${mode} mode, and ${settings.mode} mode needs its own.`,
    );
  }

  const demoKey = (name: string) => firstValue(db, name, randomBytes(24).toString('base64url'));
  const encryption = settings.ENCRYPTION_KEY ?? (await demoKey('encryption key'));
  const integration = settings.INTEGRATION_API_KEY ?? (await demoKey('integration key'));

  const check = createHmac('sha256', encryption).update('key check').digest('hex');
  if ((await firstValue(db, 'encryption key check', check)) !== check) {
    throw new StartupError('ENCRYPTION_KEY is not the key that this database was written with.');
  }
  return { encryption, integration };
}

/** Does a piece of setup unless this database has had it already. */
export async function setUpOnce(db: Database, name: string, work: () => Promise<void>) {
  if (await db.$count(installation, eq(installation.name, name))) return;
  await work();
  await firstValue(db, name, 'done');
}
