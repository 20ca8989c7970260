/** A claim and its parts as the reporter reads them. */
import { toDecimal } from '@insurance/domain/money';
import type { Database } from '../../db/engine';
import { isGiven, prepared } from '../../db/prepared';
import { claimEvents, claimMessages, claimPhotos } from '../../db/schema/claims';
import { API_PREFIX } from '../../http/api';
import type { ClaimRow } from './claims';

export function describeClaim(claim: ClaimRow) {
  return { ...claim, amountPaid: claim.amountPaid === null ? null : toDecimal(claim.amountPaid) };
}

export function describeMessage(message: typeof claimMessages.$inferSelect) {
  return { ...message, pending: false };
}

export function photoKeys(claimId: string, photoId: string) {
  const stem = `claims/${claimId}/${photoId}`;
  return { full: `${stem}.jpg`, thumbnail: `${stem}.thumbnail.jpg` };
}

export function describePhoto(photo: typeof claimPhotos.$inferSelect) {
  const url = `${API_PREFIX}/claims/${photo.claimId}/photos/${photo.id}`;
  const storageKey = photoKeys(photo.claimId, photo.id).full;
  return { ...photo, storageKey, uploaded: true, url, thumbnailUrl: `${url}?size=thumbnail` };
}

const eventsOf = prepared('events_of_claim', (db) =>
  db
    .select()
    .from(claimEvents)
    .where(isGiven(claimEvents.claimId, 'claimId'))
    .orderBy(claimEvents.position),
);
const messagesOf = prepared('messages_of_claim', (db) =>
  db
    .select()
    .from(claimMessages)
    .where(isGiven(claimMessages.claimId, 'claimId'))
    .orderBy(claimMessages.position),
);
const photosOf = prepared('photos_of_claim', (db) =>
  db
    .select()
    .from(claimPhotos)
    .where(isGiven(claimPhotos.claimId, 'claimId'))
    .orderBy(claimPhotos.position),
);

export async function describeClaimInFull(db: Database, claim: ClaimRow) {
  const given = { claimId: claim.id };
  const [events, messages, photos] = await Promise.all([
    eventsOf(db, given),
    messagesOf(db, given),
    photosOf(db, given),
  ]);
  return {
    ...describeClaim(claim),
    events,
    messages: messages.map(describeMessage),
    photos: photos.map(describePhoto),
  };
}
