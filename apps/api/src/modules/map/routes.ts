import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { API_PREFIX, type Api } from '../../http/api';
import { fileOut } from '../../http/wire';
import { paths } from '../../paths';
import { DEEPEST_ZOOM, mapStyle } from './style';
import { drawTile } from './tiles';

const PROTOBUF = 'application/x-protobuf';

const index = z.coerce.number().int().min(0);
const tileParams = z
  .object({ z: index.max(DEEPEST_ZOOM), x: index, y: index })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

const keptForAWeek = (reply: FastifyReply) =>
  reply.type(PROTOBUF).header('Cache-Control', 'public, max-age=604800');

export function mapRoutes(api: Api, { settings }: Context) {
  api.get(
    '/map/style',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The built-in MapLibre style: state and county outlines, and town names',
        querystring: z.object({ scheme: z.enum(['light', 'dark']).default('light') }),
        response: { 200: z.looseObject({ version: z.literal(8) }) },
      },
    },
    (request) => {
      // A phone reaches the demo by the computer's address, which the server cannot know.
      const origin = settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
      return mapStyle(`${origin}${API_PREFIX}/map`, request.query.scheme);
    },
  );

  api.get(
    '/map/tiles/:z/:x/:y',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A vector tile of the built-in style',
        params: tileParams,
        response: { 200: fileOut(PROTOBUF) },
      },
    },
    async (request, reply) => keptForAWeek(reply).send(await drawTile(request.params)),
  );

  api.get(
    '/map/glyphs/:font/:range',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The letters of the built-in style',
        params: z.object({ font: z.literal('Overpass'), range: z.literal('0-255') }),
        response: { 200: fileOut(PROTOBUF) },
      },
    },
    (_request, reply) => {
      const glyphs = createReadStream(join(paths.data, 'map-glyphs.pbf.gz'));
      return keptForAWeek(reply).header('Content-Encoding', 'gzip').send(glyphs);
    },
  );
}
