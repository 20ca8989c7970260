import { dateIn } from '@insurance/domain/dates';
import { positionQuery } from '@insurance/domain/location';
import { MOST_PLACES, placeKinds, searchRadius } from '@insurance/domain/place';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { placeSearch } from './search';

const placeSchema = z
  .object({
    id: z.string(),
    kind: z.enum(placeKinds),
    name: z.string(),
    phone: z.string(),
    lat: z.number(),
    lng: z.number(),
    addressText: z.string(),
    distanceMi: z.number().describe('In a straight line'),
  })
  .meta({ id: 'Place' });

const { least, most, usual } = searchRadius;

export function placeRoutes(api: Api, { db, insurer }: Context) {
  const searches = {
    repair: placeSearch(db, 'repair'),
    rental: placeSearch(db, 'rental'),
    agent: placeSearch(db, 'agent'),
  };

  api.get(
    '/places',
    {
      config: { access: 'public' },
      schema: {
        summary: `The nearest ${MOST_PLACES} repair shops, rental offices or agents, nearest first`,
        querystring: positionQuery.extend({
          kind: z.enum(placeKinds),
          radiusMi: z.coerce.number().min(least).max(most).default(usual),
        }),
        response: { 200: z.array(placeSchema) },
      },
    },
    ({ query }) => searches[query.kind](query, query.radiusMi, dateIn(insurer.timeZone)),
  );
}
