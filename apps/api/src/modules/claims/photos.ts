import { randomUUID } from 'node:crypto';
import { MOST_PHOTOS } from '@insurance/domain/claim';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { only, type Database, type Transaction } from '../../db/engine';
import { claimPhotos } from '../../db/schema/claims';
import { createOnce, type Attempt } from '../../http/idempotency';
import { found, Problem } from '../../http/problem';
import { keepFiles, withStoredFiles } from '../files';
import { publishClaim } from './announce';
import { lockClaim, reviseClaim } from './claims';
import { describePhoto, photoKeys } from './describe';
import { claimPhotoSchema } from './schemas';

export async function getPhoto(db: Database, claimId: string, id: string) {
  const [photo] = await db
    .select()
    .from(claimPhotos)
    .where(and(eq(claimPhotos.id, id), eq(claimPhotos.claimId, claimId)));
  return describePhoto(found(photo));
}

async function refuseIfFull(db: Database, claimId: string) {
  const count = await db.$count(claimPhotos, eq(claimPhotos.claimId, claimId));
  if (count >= MOST_PHOTOS) throw new Problem('too_many_photos', { field: 'photo' });
}

async function recordPhoto(transaction: Transaction, values: typeof claimPhotos.$inferInsert) {
  await lockClaim(transaction, values.claimId);
  await refuseIfFull(transaction, values.claimId);
  const photo = only(await transaction.insert(claimPhotos).values(values).returning());
  await keepFiles(transaction, Object.values(photoKeys(photo.claimId, photo.id)));
  await publishClaim(transaction, 'photo_added', await reviseClaim(transaction, values.claimId), {
    photo: claimPhotoSchema.parse(describePhoto(photo)),
  });
}

export async function addPhoto(
  context: Context,
  claimId: string,
  bytes: Uint8Array,
  attempt?: Attempt,
): Promise<string> {
  const { preparePicture } = await import('./pictures');
  const { full, thumbnail, width, height } = await preparePicture(bytes);
  const id = randomUUID();
  const keys = photoKeys(claimId, id);
  const files = [
    { storageKey: keys.full, bytes: full, type: 'image/jpeg' },
    { storageKey: keys.thumbnail, bytes: thumbnail, type: 'image/jpeg' },
  ];
  const values = { id, claimId, width, height, idempotencyKey: attempt?.key };
  const made = await withStoredFiles(context, files, () =>
    createOnce(context.db, attempt, (transaction) => recordPhoto(transaction, values), id),
  );
  return made.id;
}
