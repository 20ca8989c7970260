import type * as phone from './photo-files';

const photos = () => caches.open('claim-photos');
const keyOf = (id: string) => `/claim-photos/${id}`;
const objectUrls = new Map<string, string>();

export const keepPhoto: typeof phone.keepPhoto = async (id, photo) => {
  await (await photos()).put(keyOf(id), new Response(photo));
  // Otherwise the browser may clear an unsent claim to make room.
  void navigator.storage.persist();
};

export const readPhoto: typeof phone.readPhoto = async (id) => {
  const kept = await (await photos()).match(keyOf(id));
  if (!kept) throw new Error('The photo is no longer on this device');
  return kept.blob();
};

export const photoUri: typeof phone.photoUri = async (id) => {
  const url = objectUrls.get(id) ?? URL.createObjectURL(await readPhoto(id));
  objectUrls.set(id, url);
  return url;
};

export const removePhoto: typeof phone.removePhoto = async (id) => {
  URL.revokeObjectURL(objectUrls.get(id) ?? '');
  objectUrls.delete(id);
  await (await photos()).delete(keyOf(id));
};
