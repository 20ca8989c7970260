import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { changeRequests } from '../../db/schema/changes';
import { drivers, policies } from '../../db/schema/policies';
import type { Api } from '../../http/api';
import { found } from '../../http/problem';
import { idParams } from '../../http/wire';
import { audit } from '../audit';

const holders = [
  { path: 'change-requests', table: changeRequests, summary: 'a driver to be added' },
  { path: 'drivers', table: drivers, summary: 'a driver on a policy' },
];

/** The only way to a whole licence number. It is a POST because each call is written down. */
export function licenceRoutes(api: Api, { db, cipher }: Context) {
  for (const { path, table, summary } of holders) {
    api.post(
      `/staff/${path}/:id/reveal-licence`,
      {
        config: { access: ['handler', 'integration'] },
        schema: {
          summary: `Reveal the licence number of ${summary}. Audited`,
          params: idParams,
          response: { 200: z.object({ licenceNumber: z.string() }) },
        },
      },
      async ({ caller, params: { id } }) => {
        const [holder] = await db
          .select({ sealed: table.licenceSealed, policyNumber: policies.number })
          .from(table)
          .innerJoin(policies, eq(policies.id, table.policyId))
          .where(eq(table.id, id));
        const { sealed, policyNumber } = found(holder);
        const licenceNumber = cipher.open(found(sealed));
        await audit(db, caller, 'licence.revealed', id, { policyNumber });
        return { licenceNumber };
      },
    );
  }
}
