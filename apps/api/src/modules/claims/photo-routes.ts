import { subtle } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import multipart, { type MultipartFile } from '@fastify/multipart';
import { LARGEST_PHOTO_BYTES } from '@insurance/domain/claim';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { attemptOf, madeEarlier } from '../../http/idempotency';
import { Problem } from '../../http/problem';
import { fileOut, idParams, recordId, sendFile } from '../../http/wire';
import { claimFor } from './claims';
import { photoKeys } from './describe';
import { spendTry } from './limits';
import { addPhoto, getPhoto } from './photos';
import { claimPhotoSchema } from './schemas';

/** Left alone, Node parses megabytes of each upload before it turns to anyone else's request. */
async function readInTurns({ file }: MultipartFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    chunks.push(chunk as Buffer);
    await setImmediate();
  }
  if (file.truncated) throw new Problem('photo_too_large');
  return Buffer.concat(chunks);
}

/** The name and type that come with the file are ignored: only its bytes say what it is. */
async function readPhoto(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw new Problem('unsupported_media_type');
  let bytes: Buffer | undefined;
  try {
    const part = await request.file();
    if (part?.fieldname === 'photo') bytes = await readInTurns(part);
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('bad_request');
  }
  if (!bytes) throw new Problem('required', { field: 'photo' });
  return bytes;
}

export async function photoRoutes(api: Api, context: Context) {
  const { db, files } = context;
  await api.register(multipart, {
    limits: { fileSize: LARGEST_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 },
  });

  api.post(
    '/claims/:id/photos',
    {
      config: { access: ['guest', 'customer'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Add a photo to a claim',
        description: 'JPEG, PNG, WebP or HEIC of up to 10 MB, in the multipart field `photo`.',
        consumes: ['multipart/form-data'],
        params: idParams,
        body: z.unknown().meta({
          type: 'object',
          properties: { photo: { type: 'string', format: 'binary' } },
          required: ['photo'],
        }),
        response: { 201: claimPhotoSchema },
      },
    },
    async (request, reply) => {
      const claim = await claimFor(db, request.caller, request.params.id);
      const bytes = await readPhoto(request);
      // Hashed off the event loop, where ten photos at once would hold everyone else up.
      const digest = await subtle.digest('SHA-256', bytes);
      const attempt = attemptOf(request, new Uint8Array(digest));
      let id = await madeEarlier(db, attempt);
      if (!id) {
        await spendTry(db, request, 'photo');
        id = await addPhoto(context, claim.id, bytes, attempt);
      }
      return reply.status(201).send(await getPhoto(db, claim.id, id));
    },
  );

  api.get(
    '/claims/:id/photos/:photoId',
    {
      config: { access: ['guest', 'customer', 'handler', 'integration'] },
      schema: {
        summary: 'A photo of a claim, as an upright JPEG without location tags',
        params: idParams.extend({ photoId: recordId }),
        querystring: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
        response: { 200: fileOut('image/jpeg') },
      },
    },
    async ({ caller, params, query }, reply) => {
      const claim = await claimFor(db, caller, params.id);
      const photo = await getPhoto(db, claim.id, params.photoId);
      const content = await files.get(photoKeys(claim.id, photo.id)[query.size]);
      return sendFile(reply, content, 'image/jpeg', `${claim.number}-${photo.id}.jpg`);
    },
  );
}
