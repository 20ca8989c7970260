import { closeContext, openContext } from '../context';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { declareJobs } from '../setup';

/** What `serve` does first in any case, for those who want it as a step of its own. */
export async function migrate() {
  const settings = readSettings(process.env);
  console.log('Migrating…');
  const context = await openContext(settings, createLog(settings));
  try {
    await declareJobs(context);
  } finally {
    await closeContext(context);
  }
  console.log('The database is up to date.');
}
