import { keepPhoto } from './photo-files';
import type * as phone from './photo-picker';
import { LONGEST_SIDE, QUALITY, type PhotoSource } from './photo-picking';
import { randomId } from './random';

function chooseFiles(source: PhotoSource): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic';
  input.hidden = true;
  if (source === 'camera') input.capture = 'environment';
  else input.multiple = true;
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);

  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function compress(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  // Most browsers cannot decode HEIC. The API can, and refuses what is no picture at all.
  if (!bitmap) return file;

  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) return file;
  // JPEG has no transparency, and would make a scan's clear paper black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
}

export const pickPhotos: typeof phone.pickPhotos = async (source, room) => {
  const files = await chooseFiles(source);
  const ids: string[] = [];
  for (const file of files.slice(0, room)) {
    const id = randomId();
    await keepPhoto(id, await compress(file));
    ids.push(id);
  }
  return { ids, tooMany: files.length > room };
};
