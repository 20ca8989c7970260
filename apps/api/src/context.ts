import type { Insurer } from '@insurance/domain/insurer';
import type { Logger } from 'pino';
import { createCipher, type Cipher } from './adapters/cipher';
import { openFileStore, type FileStore } from './adapters/files';
import { openMailer, type Mailer } from './adapters/mail';
import { openProcessor, type Processor } from './adapters/payments';
import { openPusher, type Pusher } from './adapters/push';
import { connect } from './db/connection';
import type { Connection, Database } from './db/engine';
import { claimInstallation } from './db/installation';
import { openJobQueue, type JobQueue } from './db/jobs';
import type { Settings } from './settings';

/** Everything outside the process that a module may use. */
export interface Context {
  settings: Settings;
  insurer: Insurer;
  /** Where customers reach the app, for links in mail. */
  publicUrl: string;
  integrationKey: string;
  log: Logger;
  connection: Connection;
  db: Database;
  jobs: JobQueue;
  cipher: Cipher;
  files: FileStore;
  mailer: Mailer;
  pusher: Pusher;
  processor: Processor;
}

export async function openContext(settings: Settings, log: Logger): Promise<Context> {
  const connection = await connect(settings, log);
  try {
    const { db } = connection;
    const keys = await claimInstallation(db, settings);
    return {
      settings,
      insurer: settings.insurer,
      publicUrl: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
      integrationKey: keys.integration,
      log,
      connection,
      db,
      jobs: await openJobQueue(connection, log),
      cipher: createCipher(keys.encryption),
      files: await openFileStore(settings),
      mailer: await openMailer(settings, db),
      pusher: await openPusher(settings, db),
      processor: await openProcessor(settings, db),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function closeContext(context: Context): Promise<void> {
  await context.jobs.stop();
  await context.connection.close();
}
