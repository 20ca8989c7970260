import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { paths } from '../paths';
import { StartupError } from '../startup-error';
import { only, type Database } from './engine';

export const migrationOptions = {
  migrationsFolder: paths.migrations,
  migrationsSchema: 'public',
  migrationsTable: 'migrations',
};

/** Old code on newer tables could write rows that the newer release misreads. */
export async function refuseNewerDatabase(db: Database): Promise<void> {
  const table = await db.execute(sql`select to_regclass('migrations') as name`);
  if (only(table.rows).name === null) return;

  const applied = await db.execute(sql`select max(created_at) as latest from migrations`);
  const known = readMigrationFiles(migrationOptions).map((migration) => migration.folderMillis);
  if (Number(only(applied.rows).latest) > Math.max(...known)) {
    throw new StartupError('This database was migrated by a newer release. Run that one or later.');
  }
}
