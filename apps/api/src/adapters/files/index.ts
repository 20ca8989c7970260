import { join } from 'node:path';
import type { Settings } from '../../settings';
import { diskStore } from './disk';
import type { FileStore } from './file-store';

export type { FileStore };

export async function openFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.S3_BUCKET) return diskStore(settings.FILES_DIR ?? join(settings.DATA_DIR, 'files'));
  const { s3Store } = await import('./s3');
  return s3Store(settings.S3_BUCKET, settings.S3_ENDPOINT);
}
