import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Connection } from './engine';

/** Opens the database and brings its tables up to date. */
export async function connect(settings: Settings, log: Logger): Promise<Connection> {
  if (settings.DATABASE_URL) {
    const { connectToServer } = await import('./server');
    return connectToServer(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR);
}
