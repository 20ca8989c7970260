import { text } from '@insurance/domain/fields';
import { positionQuery } from '@insurance/domain/location';
import { stateCodes } from '@insurance/domain/states';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { found, Problem } from '../../http/problem';
import { geocode, localityNear } from './geocode';

const localitySchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    label: z.string().meta({ examples: ['Hartford, CT 06103', 'Hartford, CT'] }),
    city: z.string(),
    state: z.enum(stateCodes),
    zip: z.string().nullable().describe('Null for a whole town'),
  })
  .meta({
    id: 'Locality',
    description: 'The middle of a ZIP code or a town, never a street address',
  });

export function geocodingRoutes(api: Api) {
  api.get(
    '/geocode',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Find a ZIP code, a town, or an address that ends in either',
        description: 'A 404 has the code `zip_unknown`, `zip_military` or `town_unknown`.',
        querystring: z.object({ q: text(200) }),
        response: {
          200: localitySchema.extend({
            candidates: z
              .array(localitySchema)
              .describe('Empty, unless several towns have this name: then all, the largest first'),
          }),
        },
      },
    },
    async (request) => {
      const matches = await geocode(request.query.q);
      if (typeof matches === 'string') throw new Problem(matches);
      return { ...matches[0], candidates: matches.length > 1 ? matches : [] };
    },
  );

  api.get(
    '/geocode/reverse',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The ZIP code nearest to a position, within 100 miles',
        querystring: positionQuery,
        response: { 200: localitySchema },
      },
    },
    async (request) => found(await localityNear(request.query)),
  );
}
