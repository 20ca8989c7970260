/** Files that must last. Paths are relative, because iOS moves the app's folder in an update. */
import { File, Paths } from 'expo-file-system';

const fileAt = (path: string) => new File(Paths.document, path);

export async function saveFile(path: string, bytes: Uint8Array): Promise<void> {
  const file = fileAt(path);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

export async function readFile(path: string): Promise<Uint8Array | null> {
  const file = fileAt(path);
  return file.exists ? file.bytes() : null;
}

export async function removeFile(path: string): Promise<void> {
  const file = fileAt(path);
  if (file.exists) file.delete();
}

/** Asks that the app's data never be cleared to make room. A phone never clears it. */
export function keepFilesForGood(): void {}

/** Whether the app runs in a browser's tab, whose data is safer once it is on the home screen. */
export const isInBrowserTab = (): boolean => false;
