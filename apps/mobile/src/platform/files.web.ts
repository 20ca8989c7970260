/** Cache Storage, which every tab can open at once. */
import type * as phone from './files';

const folder = () => caches.open('saved-files');
const keyOf = (path: string) => `/saved-files/${path}`;

export const saveFile: typeof phone.saveFile = async (path, bytes) => {
  await (await folder()).put(keyOf(path), new Response(bytes.slice()));
};

export const readFile: typeof phone.readFile = async (path) => {
  const file = await (await folder()).match(keyOf(path));
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
};

export const removeFile: typeof phone.removeFile = async (path) => {
  await (await folder()).delete(keyOf(path));
};

// A page that is not served over HTTPS has no `navigator.storage`.
export const keepFilesForGood: typeof phone.keepFilesForGood = () =>
  void navigator.storage?.persist();

export const isInBrowserTab: typeof phone.isInBrowserTab = () =>
  !matchMedia('(display-mode: standalone)').matches;
