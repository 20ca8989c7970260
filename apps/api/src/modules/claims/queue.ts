/** What staff read: the queue, and a claim with all that the reporter never sees. */
import { instant, optionalText } from '@insurance/domain/fields';
import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/engine';
import { claimNotes, claims, needsWork } from '../../db/schema/claims';
import type { Caller } from '../../http/caller';
import { newestFirst, pageQuery, readCursor, toPage } from '../../http/paging';
import { languageOut } from '../../http/wire';
import { languageOfCustomer } from '../notices';
import { describePolicyInFull, policyDetailSchema } from '../policies';
import { getClaim, matchedPolicy, type ClaimRow } from './claims';
import { describeClaim, describeClaimInFull } from './describe';
import { claimDetailSchema, claimSchema } from './schemas';
import { searchFor } from './search';

const MOST_RELATED = 20;

const forStaff = {
  matched: z.boolean().describe('Whether it is linked to a policy'),
  inAccount: z.boolean().describe("Whether it shows in the holder's account"),
  awaitingReply: z.boolean(),
  handlerId: z.string().nullable(),
};

export const queuedClaimSchema = claimSchema
  .omit({ description: true, scene: true })
  .extend(forStaff)
  .meta({ id: 'QueuedClaim' });

export const staffClaimSchema = claimDetailSchema
  .extend({
    ...forStaff,
    language: languageOut,
    vehicleId: z.string().nullable(),
    policy: policyDetailSchema
      .extend({
        holderName: z.string(),
        holderPhone: z.string().nullable(),
        holderEmail: z.string().nullable(),
      })
      .nullable(),
    notes: z.array(
      z.object({ id: z.string(), authorName: z.string(), body: z.string(), createdAt: z.date() }),
    ),
    related: z.array(queuedClaimSchema).describe('The latest other claims on the policy'),
  })
  .meta({ id: 'StaffClaim' });

export const queueQuery = pageQuery.extend({
  view: z.enum(['open', 'mine', 'new', 'all']).default('open').describe('`all` is newest first'),
  q: optionalText(200)
    .optional()
    .describe('Beginnings of claim, policy or phone numbers, plates, names and places'),
});

function describeQueued(claim: ClaimRow) {
  const { policyId, customerId } = claim;
  return { ...describeClaim(claim), matched: policyId !== null, inAccount: customerId !== null };
}

const queuePlace = z.tuple([z.int().min(0).max(7), instant, z.guid()]);

/** By `rank`, and within it the longest wait first. Each view has an index in this order. */
function mostUrgentFirst(query: z.infer<typeof queueQuery>) {
  const after = readCursor(query, queuePlace);
  const { rank, createdAt, id } = claims;
  return {
    where: after && sql`(${rank}, ${createdAt}, ${id}) > (${after[0]}, ${after[1]}, ${after[2]})`,
    orderBy: [rank, createdAt, id],
    limit: query.limit + 1,
    toPage: (rows: ClaimRow[]) => toPage(rows, query, (row) => [row.rank, row.createdAt, row.id]),
  };
}

export async function listQueue(db: Database, caller: Caller, query: z.infer<typeof queueQuery>) {
  const views: Record<typeof query.view, SQL | undefined> = {
    open: needsWork,
    mine: 'userId' in caller ? and(needsWork, eq(claims.handlerId, caller.userId)) : sql`false`,
    new: sql`${claims.status} = 'reported'`,
    all: undefined,
  };
  const search = query.q ? await searchFor(db, query.q) : undefined;
  const page = query.view === 'all' ? newestFirst(claims, query) : mostUrgentFirst(query);
  const rows = await db
    .select()
    .from(claims)
    .where(and(views[query.view], search, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.toPage(rows);
  return { items: items.map(describeQueued), nextCursor };
}

async function relatedClaims(db: Database, { id, policyId }: ClaimRow) {
  if (!policyId) return [];
  const rows = await db
    .select()
    .from(claims)
    .where(and(eq(claims.policyId, policyId), ne(claims.id, id)))
    .orderBy(desc(claims.createdAt))
    .limit(MOST_RELATED);
  return rows.map(describeQueued);
}

export async function describeForStaff(context: Context, id: string) {
  const { db } = context;
  const claim = await getClaim(db, id);
  const [inFull, notes, related, policy, language] = await Promise.all([
    describeClaimInFull(db, claim),
    db.select().from(claimNotes).where(eq(claimNotes.claimId, id)).orderBy(claimNotes.position),
    relatedClaims(db, claim),
    matchedPolicy(db, claim).then((row) => (row ? describePolicyInFull(context, row) : null)),
    claim.customerId ? languageOfCustomer(db, claim.customerId) : claim.guestLanguage,
  ]);
  return { ...describeQueued(claim), ...inFull, notes, related, policy, language };
}
