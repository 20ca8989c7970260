import { vin } from '@insurance/domain/change-fields';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { decodeVin } from './decode';

const decodedSchema = z
  .object({
    vin: z.string(),
    checkDigitHolds: z.boolean().describe('Often false for a car built for another market'),
    year: z.int().nullable(),
    make: z.string().nullable(),
    model: z.string().nullable(),
  })
  .meta({ id: 'DecodedVin' });

export function vinRoutes(api: Api) {
  api.get(
    '/vehicles/decode',
    {
      config: { access: ['customer', 'handler', 'integration'] },
      schema: {
        summary: "A VIN's year, make and model, from NHTSA's data",
        querystring: z.object({ vin }),
        response: { 200: decodedSchema },
      },
    },
    (request) => decodeVin(request.query.vin),
  );
}
