import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/engine';
import { isGiven } from '../../db/prepared';
import { policies } from '../../db/schema/policies';
import { serviceRequests } from '../../db/schema/service-requests';
import { guestHolds, type Caller } from '../../http/caller';
import { newestFirstGiven, preparedPages } from '../../http/paging';
import { found } from '../../http/problem';
import { publish } from '../feed';
import { selectLanguage } from '../notices';
import { staffServiceRequestSchema } from './schemas';

export type RequestRow = typeof serviceRequests.$inferSelect;

const prefixes = { roadside: 'R', glass: 'G' };

export function describeRequest(row: RequestRow) {
  return { ...row, reference: `${prefixes[row.kind]}-${row.number}` };
}

export const requestsOf = preparedPages('service_requests_of_customer', (db) => {
  const page = newestFirstGiven(serviceRequests);
  return db
    .select()
    .from(serviceRequests)
    .where(and(isGiven(serviceRequests.customerId, 'customerId'), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
});

/** A request that this customer made, or that this guest holds the token of. Else a 404. */
export async function ownRequest(db: Database, caller: Caller, id: string) {
  const [row] = await db.select().from(serviceRequests).where(eq(serviceRequests.id, id));
  const isTheirs =
    caller.kind === 'customer'
      ? row?.customerId === caller.customerId
      : guestHolds(caller, 'service-request', id);
  return describeRequest(found(isTheirs ? row : undefined));
}

export function selectForStaff(db: Database) {
  const { number, holderName, status } = policies;
  const language = selectLanguage(serviceRequests.customerId, serviceRequests.guestLanguage);
  return db
    .select({ request: serviceRequests, policy: { number, holderName, status }, language })
    .from(serviceRequests)
    .leftJoin(policies, eq(policies.id, serviceRequests.policyId));
}

type StaffRow = Awaited<ReturnType<typeof selectForStaff>>[number];

export function describeForStaff({ request, ...beside }: StaffRow) {
  return { ...describeRequest(request), signedIn: request.customerId !== null, ...beside };
}

export async function requestForStaff(db: Database, id: string) {
  const [row] = await selectForStaff(db).where(eq(serviceRequests.id, id));
  return describeForStaff(found(row));
}

/** Tells the insurer's systems of a request as it now stands. */
export async function publishRequest(transaction: Transaction, id: string, event: string) {
  const request = staffServiceRequestSchema.parse(await requestForStaff(transaction, id));
  const policyNumber = request.policy?.number ?? request.policyNumber;
  await publish(transaction, `service_request.${event}`, { ...request, policyNumber });
}
