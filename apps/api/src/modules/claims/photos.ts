import { randomUUID } from 'node:crypto';
import { MOST_PHOTOS } from '@insurance/domain/claim';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { only, type Database, type Transaction } from '../../db/engine';
import { claimPhotos } from '../../db/schema/claims';
import { createOnce, type Attempt } from '../../http/idempotency';
import { found, Problem } from '../../http/problem';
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
  await publishClaim(transaction, 'photo_added', await reviseClaim(transaction, values.claimId), {
    photo: claimPhotoSchema.parse(describePhoto(photo)),
  });
}

/** The files are stored before their row, so that no row ever points at nothing. */
export async function addPhoto(
  { db, files }: Context,
  claimId: string,
  bytes: Uint8Array,
  attempt?: Attempt,
): Promise<string> {
  const { preparePicture } = await import('./pictures');
  const { full, thumbnail, width, height } = await preparePicture(bytes);
  const id = randomUUID();
  const keys = photoKeys(claimId, id);
  await Promise.all([
    files.put(keys.full, full, 'image/jpeg'),
    files.put(keys.thumbnail, thumbnail, 'image/jpeg'),
  ]);
  const discardFiles = () => Promise.allSettled(Object.values(keys).map(files.delete));

  const values = { id, claimId, width, height, idempotencyKey: attempt?.key };
  try {
    const made = await createOnce(db, attempt, (tx) => recordPhoto(tx, values), id);
    if (made.isRepeat) await discardFiles();
    return made.id;
  } catch (error) {
    // After any other failure the row may have been committed, and then it needs its files.
    if (error instanceof Problem) await discardFiles();
    throw error;
  }
}
