/** Turns whatever a camera made into an upright JPEG without its tags, and a thumbnail. */
import { createRequire } from 'node:module';
import fastq from 'fastq';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { Problem } from '../../http/problem';

const MOST_PIXELS = 65_000_000;
const LONGEST_SIDE_ACCEPTED = 20_000;
const LONGEST_SIDE_STORED = 4096;
const THUMBNAIL_SIDE = 400;
/** sharp shares Node's four background threads with password checks and file reads. */
const AT_ONCE = 2;
const MOST_WAITING = 30;

// No other decoder, such as the one for SVG, ever gets to see a stranger's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

/** sharp cannot decode HEIC, and the library that can takes seconds of the thread that it runs on. */
const heicDecoder = new Piscina<
  { buffer: Uint8Array },
  { width: number; height: number; data: Uint8ClampedArray }
>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
});

async function openHeic(buffer: Uint8Array) {
  const signal = AbortSignal.timeout(60_000);
  const { width, height, data } = await heicDecoder.run({ buffer }, { signal });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function convert({ bytes, isHeic }: { bytes: Uint8Array; isHeic: boolean }) {
  // Cameras write small faults that every viewer forgives, so a mere warning refuses nothing.
  const original = isHeic ? await openHeic(bytes) : sharp(bytes, { failOn: 'error' });
  const { data: full, info } = await original
    .autoOrient()
    .resize(LONGEST_SIDE_STORED, LONGEST_SIDE_STORED, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimizing would hold the whole picture in memory once more, for a slightly smaller file.
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { full, thumbnail, width: info.width, height: info.height };
}

const conversions = fastq.promise(convert, AT_ONCE);

function refuseUnreadable(): never {
  throw new Problem('photo_unreadable');
}

/** Async, since sharp throws at once on an empty file. The pixel limit has a refusal of its own. */
async function readHeader(bytes: Uint8Array) {
  return sharp(bytes, { limitInputPixels: false }).metadata();
}

export async function preparePicture(bytes: Uint8Array) {
  const { width, height, compression } = await readHeader(bytes).catch(refuseUnreadable);
  if (width * height > MOST_PIXELS || Math.max(width, height) > LONGEST_SIDE_ACCEPTED) {
    throw new Problem('photo_dimensions');
  }
  if (conversions.length() >= MOST_WAITING) {
    throw new Problem('unavailable', { retryAfterSeconds: 5 });
  }
  return conversions.push({ bytes, isHeic: compression === 'hevc' }).catch(refuseUnreadable);
}
