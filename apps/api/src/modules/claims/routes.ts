import { claimReportFields } from '@insurance/domain/claim-fields';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { customerOf, deviceIfAny, deviceOf, languageOf } from '../../http/caller';
import { attemptOf, createOnce, madeEarlier } from '../../http/idempotency';
import { pageOf, pageQuery } from '../../http/paging';
import { found } from '../../http/problem';
import { idParams } from '../../http/wire';
import { guestTokenOf } from '../sessions';
import { claimFor, claimsOf, getClaim, lockClaim } from './claims';
import { describeClaim, describeClaimInFull } from './describe';
import { joinableClaims, joinAccount } from './joining';
import { spendTry } from './limits';
import { fileReport } from './report';
import { claimDetailSchema, claimSchema } from './schemas';

const filedClaimSchema = claimDetailSchema
  .extend({
    token: z.string().optional().describe("A guest's Bearer token, until it joins an account"),
  })
  .meta({ id: 'FiledClaim' });

export function claimRoutes(api: Api, context: Context) {
  const { db, insurer } = context;

  api.post(
    '/claims',
    {
      config: { access: ['visitor', 'guest', 'customer'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Report a claim',
        description: 'A guest gets the same answer whether or not the policy number exists.',
        body: claimReportFields,
        response: { 201: filedClaimSchema },
      },
    },
    async (request, reply) => {
      const { caller, body: report } = request;
      const guest = { device: deviceIfAny(request), guestLanguage: languageOf(request) };
      const reporter = caller.kind === 'customer' ? caller : guest;
      const attempt = attemptOf(request);
      if (!(await madeEarlier(db, attempt))) await spendTry(db, request, 'report');

      const made = await createOnce(db, attempt, (transaction, id) =>
        fileReport(insurer, transaction, { id, report, reporter, idempotencyKey: attempt?.key }),
      );
      const claim = await getClaim(db, made.id);
      reply.status(201);
      if (caller.kind === 'customer') return describeClaimInFull(db, claim);
      // It has joined an account since: the device learns that it arrived, and reads no further.
      if (claim.customerId) {
        return { ...describeClaim(claim), events: [], messages: [], photos: [] };
      }

      const token = await guestTokenOf(context, 'claim', claim.id);
      return { ...(await describeClaimInFull(db, claim)), token };
    },
  );

  api.get(
    '/claims',
    {
      config: { access: ['customer'] },
      schema: {
        summary: "The customer's claims, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(claimSchema) },
      },
    },
    async (request) => {
      const { customerId } = customerOf(request);
      const page = await claimsOf(db, { customerId }, request.query);
      return { ...page, items: page.items.map(describeClaim) };
    },
  );

  api.get(
    '/claims/:id',
    {
      config: { access: ['guest', 'customer'] },
      schema: {
        summary: 'A claim with its timeline, messages and photos',
        description: 'To poll, send its `ETag` back as `If-None-Match`.',
        params: idParams,
        response: { 200: claimDetailSchema, 304: z.undefined().describe('Unchanged') },
      },
    },
    async (request, reply) => {
      const claim = await claimFor(db, request.caller, request.params.id);
      // With the time, so that a revision number which recurs after a restore is another tag.
      const tag = `"${claim.revision}-${claim.updatedAt.getTime()}-${languageOf(request)}"`;
      reply.header('ETag', `W/${tag}`);
      if (request.headers['if-none-match']?.includes(tag)) return reply.status(304).send();
      return describeClaimInFull(db, claim);
    },
  );

  api.get(
    '/claims/joinable',
    {
      config: { access: ['customer'] },
      schema: {
        summary: "Guest reports from this device that can join the customer's account",
        response: { 200: z.array(claimSchema) },
      },
    },
    async (request) => {
      const joinable = await joinableClaims(db, customerOf(request).customerId, deviceOf(request));
      return joinable.map(describeClaim);
    },
  );

  api.post(
    '/claims/:id/join',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'Move such a report into the account, which ends its guest token',
        params: idParams,
        response: { 200: claimSchema },
      },
    },
    (request) =>
      db.transaction(async (transaction) => {
        const { customerId } = customerOf(request);
        const claim = await lockClaim(transaction, request.params.id);
        if (claim.customerId === customerId) return describeClaim(claim);

        const joinable = await joinableClaims(transaction, customerId, deviceOf(request));
        const own = found(joinable.find(({ id }) => id === claim.id));
        return describeClaim(await joinAccount(transaction, own));
      }),
  );
}
