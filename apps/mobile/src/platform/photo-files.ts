/** The app's own copies of unsent photos. Only ids are stored, since iOS moves the app's folder. */
import { File, Paths } from 'expo-file-system';

const fileOf = (id: string) => new File(Paths.document, 'claim-photos', `${id}.jpg`);

export async function keepPhoto(id: string, photo: Blob): Promise<void> {
  const file = fileOf(id);
  file.create({ intermediates: true });
  file.write(new Uint8Array(await photo.arrayBuffer()));
}

/**
 * The photo as a part of a form. Expo's `fetch` throws on React Native's `{ uri }` parts, and takes
 * anything with `name`, `type` and `bytes()`, which its own `File` has.
 */
export const readPhoto = async (id: string): Promise<Blob> => fileOf(id);

export const photoUri = async (id: string): Promise<string> => fileOf(id).uri;

export async function removePhoto(id: string): Promise<void> {
  const file = fileOf(id);
  if (file.exists) file.delete();
}
