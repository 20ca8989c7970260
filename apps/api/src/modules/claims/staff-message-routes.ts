import { messageFields } from '@insurance/domain/claim-fields';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { claimNotes } from '../../db/schema/claims';
import type { Api } from '../../http/api';
import { staffOf } from '../../http/caller';
import { attemptOf, createOnce } from '../../http/idempotency';
import { Problem } from '../../http/problem';
import { idParams, noContent, recordId } from '../../http/wire';
import { audit } from '../audit';
import { lockClaim } from './claims';
import { addMessage, getMessage, markAnswered } from './messages';
import { describeForStaff, staffClaimSchema } from './queue';
import { claimMessageSchema } from './schemas';

const MOST_NOTES = 500;

export function staffMessageRoutes(api: Api, context: Context) {
  const { db } = context;

  api.post(
    '/staff/claims/:id/messages',
    {
      config: { access: ['handler', 'integration'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Write to the reporter',
        params: idParams,
        body: messageFields,
        response: { 201: claimMessageSchema },
      },
    },
    async (request, reply) => {
      const { caller, params, body } = request;
      const authorName = 'name' in caller ? caller.name : undefined;
      const message = { ...body, claimId: params.id, fromHandler: true, authorName };
      const made = await createOnce(db, attemptOf(request), async (transaction, id) => {
        await addMessage(context, transaction, { ...message, id });
        await audit(transaction, caller, 'claim.replied', params.id);
      });
      return reply.status(201).send(await getMessage(db, params.id, made.id));
    },
  );

  api.post(
    '/staff/claims/:id/answered',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: "Mark the reporter's messages as needing no written reply",
        params: idParams,
        body: z.object({ upTo: recordId.describe('The last message that was seen') }),
        response: { 204: noContent },
      },
    },
    async ({ caller, params, body }, reply) => {
      await db.transaction(async (transaction) => {
        await markAnswered(transaction, params.id, body.upTo);
        await audit(transaction, caller, 'claim.marked_answered', params.id);
      });
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/claims/:id/notes',
    {
      config: { access: ['handler'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Add an internal note, which no customer ever sees',
        params: idParams,
        body: messageFields,
        response: { 201: staffClaimSchema },
      },
    },
    async (request, reply) => {
      const author = staffOf(request);
      const claimId = request.params.id;
      await createOnce(db, attemptOf(request), async (transaction, id) => {
        await lockClaim(transaction, claimId);
        const count = await transaction.$count(claimNotes, eq(claimNotes.claimId, claimId));
        if (count >= MOST_NOTES) throw new Problem('too_many_notes');

        const note = { ...request.body, id, claimId, authorName: author.name };
        await transaction.insert(claimNotes).values(note);
        await audit(transaction, author, 'claim.noted', claimId);
      });
      return reply.status(201).send(await describeForStaff(context, claimId));
    },
  );
}
