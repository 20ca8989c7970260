import { File } from 'expo-file-system';
import { openCamera, openPicker } from 'react-native-image-crop-picker';
import { keepPhoto } from './photo-files';
import { LONGEST_SIDE, QUALITY, type Picked, type PhotoSource } from './photo-picking';
import { randomId } from './random';

const COMPRESSED = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: LONGEST_SIDE,
  compressImageMaxHeight: LONGEST_SIDE,
  compressImageQuality: QUALITY,
} as const;

const REFUSALS = ['E_NO_CAMERA_PERMISSION', 'E_NO_LIBRARY_PERMISSION'];

async function open(source: PhotoSource, room: number) {
  if (source === 'camera') return [await openCamera(COMPRESSED)];
  return openPicker({ ...COMPRESSED, multiple: true, maxFiles: room });
}

/** Keeps a copy of at most `room` photos: the picker's own files are temporary. */
export async function pickPhotos(source: PhotoSource, room: number): Promise<Picked> {
  try {
    const images = await open(source, room);
    const ids: string[] = [];
    for (const { path } of images.slice(0, room)) {
      const id = randomId();
      // iOS gives a bare path, and Android a URL.
      await keepPhoto(id, new File(path.startsWith('/') ? `file://${path}` : path));
      ids.push(id);
    }
    return { ids, tooMany: images.length > room };
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return { ids: [] };
    if (REFUSALS.includes(code)) return { ids: [], refused: true };
    throw error;
  }
}
