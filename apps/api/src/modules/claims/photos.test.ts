import { readdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { startApi, travel } from '../../testing';
import { sweepFilesJob } from '../files/deletion';
import { guestClaim } from './testing/claims';

const api = await startApi();

const picture = (width = 60, height = 40, background = 'navy') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Always named and typed as a JPEG, whatever it is. */
function upload({ guest, path }, bytes, key?: string, field = 'photo') {
  const form = new FormData();
  form.set(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return guest.post(`${path}/photos`, form, { key });
}

async function stored({ guest }, url: string) {
  const { bytes, headers } = await guest.get(url);
  expect(headers['content-type']).toBe('image/jpeg');
  return { ...(await sharp(bytes).metadata()), bytes };
}

const store = join(api.context.settings.DATA_DIR, 'files');

async function filesOf({ claim }) {
  await api.runJobs();
  return readdir(join(store, 'claims', claim.id));
}

test('a PNG or WebP that calls itself a JPEG is stored as one, with a thumbnail', async () => {
  const filed = await guestClaim(api);
  for (const format of ['jpeg', 'png', 'webp'] as const) {
    const { body: photo } = await upload(
      filed,
      await picture(1200, 800).toFormat(format).toBuffer(),
    );
    expect(photo.storageKey).toBe(`claims/${filed.claim.id}/${photo.id}.jpg`);
    expect(await stored(filed, photo.url)).toMatchObject({ format: 'jpeg', width: 1200 });
    expect(await stored(filed, photo.thumbnailUrl)).toMatchObject({ format: 'jpeg', width: 400 });
  }
});

test('a HEIC is stored as a JPEG, and one that is cut short is refused', async () => {
  const filed = await guestClaim(api);
  // sharp cannot write HEIC, so this one is kept as a file: 128 by 64, red on the left.
  const heic = await readFile(new URL('testing/red-and-navy.heic', import.meta.url));
  expect((await upload(filed, heic.subarray(0, -40))).body.code).toBe('photo_unreadable');

  const { format, width, bytes } = await stored(filed, (await upload(filed, heic)).body.url);
  const [red, green] = await sharp(bytes).raw().toBuffer();
  expect([format, width, red > 200, green < 50]).toEqual(['jpeg', 128, true, true]);
});

test('a sideways picture comes back upright, without its location', async () => {
  const filed = await guestClaim(api);
  const leftEdge = { input: await picture(20, 40, 'red').png().toBuffer(), left: 0, top: 0 };
  const sideways = await picture()
    .composite([leftEdge])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 45/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  });

  const { body: photo } = await upload(filed, sideways);
  for (const url of [photo.url, photo.thumbnailUrl]) {
    const { width, height, exif, xmp, bytes } = await stored(filed, url);
    expect([width, height, exif, xmp]).toEqual([40, 60, undefined, undefined]);
    const topRight = sharp(bytes).extract({ left: 35, top: 5, width: 1, height: 1 });
    const [red] = await topRight.raw().toBuffer();
    expect(red).toBeGreaterThan(200);
  }
});

test('what is no photo, too large or of absurd dimensions is refused and leaves nothing', async () => {
  const filed = await guestClaim(api);
  const jpeg = await picture(600, 400).jpeg().toBuffer();
  // A small PNG whose header claims 900 megapixels.
  const bomb = await picture().png().toBuffer();
  bomb.writeUInt32BE(30_000, 16);
  bomb.writeUInt32BE(30_000, 20);
  bomb.writeUInt32BE(crc32(bomb.subarray(12, 29)), 29);

  const refusals = [
    ['<html>Sign in to the Wi-Fi</html>', 'photo_unreadable'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'photo_unreadable'],
    [await picture().tiff().toBuffer(), 'photo_unreadable'],
    ['', 'photo_unreadable'],
    [jpeg.subarray(0, jpeg.length / 2), 'photo_unreadable'],
    [bomb, 'photo_dimensions'],
    [Buffer.concat([jpeg], 10 * 1024 * 1024 + 1), 'photo_too_large'],
  ];
  for (const [bytes, code] of refusals) expect((await upload(filed, bytes)).body.code).toBe(code);
  expect((await upload(filed, jpeg, undefined, 'file')).body.errors[0].field).toBe('photo');
  expect((await filed.guest.post(`${filed.path}/photos`, { photo: 'x' })).status).toBe(415);

  expect((await upload(filed, Buffer.concat([jpeg], 10 * 1024 * 1024))).status).toBe(201);
  expect(await filesOf(filed)).toHaveLength(2);
});

test('of many uploads at once ten are kept, and a repeat of one is never refused', async () => {
  const filed = await guestClaim(api);
  const bytes = await picture().jpeg().toBuffer();
  const keys = Array.from({ length: 26 }, (_, place) => `photo-${place % 13}`);
  const replies = await Promise.all(keys.map((key) => upload(filed, bytes, key)));

  const { photos } = (await filed.guest.get(filed.path)).body;
  expect(photos).toHaveLength(10);
  const refused = replies.filter((reply) => reply.status !== 201);
  expect(refused.map((reply) => reply.body.detail)).toEqual(Array(6).fill('Maximum 10 photos'));
  expect(await filesOf(filed)).toHaveLength(20);

  const [{ id, idempotencyKey }] = photos;
  expect((await upload(filed, bytes, idempotencyKey)).body.id).toBe(id);
  const another = await picture(9, 9).jpeg().toBuffer();
  expect((await upload(filed, another, idempotencyKey)).body.code).toBe('idempotency_key_reused');
});

test("a photo opens only with its own claim's token, or for staff", async () => {
  const [filed, other] = [await guestClaim(api), await guestClaim(api)];
  const bytes = await picture().jpeg().toBuffer();
  const { body: photo } = await upload(filed, bytes);

  expect((await api.visitor().get(photo.url)).status).toBe(401);
  expect((await other.guest.get(photo.url)).status).toBe(404);
  expect((await other.guest.get(`${other.path}/photos/${photo.id}`)).status).toBe(404);
  expect((await upload({ ...filed, guest: other.guest }, bytes)).status).toBe(404);
  expect((await (await api.handler()).get(photo.url)).status).toBe(200);
});

test('what an upload that died has left is swept away, and can no longer become a photo', async () => {
  const filed = await guestClaim(api);
  const bytes = await picture().jpeg().toBuffer();
  await upload(filed, bytes);
  const kept = await filesOf(filed);

  // It stalls with the photo stored and the thumbnail not yet moved into place.
  const { put } = api.context.files;
  const resumers = [];
  const stalling = vi.spyOn(api.context.files, 'put').mockImplementation(async (key, ...file) => {
    await put(key, ...file);
    if (key.includes('thumb')) await rename(join(store, key), join(store, `${key}.part`));
    await new Promise((resume) => resumers.push(resume));
  });
  const stalled = upload(filed, bytes);
  await vi.waitUntil(() => resumers.length === 2, { timeout: 30_000 });
  stalling.mockRestore();

  await api.runPeriodic(sweepFilesJob);
  expect(await filesOf(filed)).toHaveLength(4);
  travel({ minutes: 61 });
  await api.runPeriodic(sweepFilesJob);
  expect(await filesOf(filed)).toEqual(kept);

  for (const resume of resumers) resume();
  expect((await stalled).status).toBe(503);
  expect((await filed.guest.get(filed.path)).body.photos).toHaveLength(1);
});
