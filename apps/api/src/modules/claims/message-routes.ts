import { messageFields } from '@insurance/domain/claim-fields';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { languageOf } from '../../http/caller';
import { attemptOf, createOnce, madeEarlier } from '../../http/idempotency';
import { idParams, noContent, recordId } from '../../http/wire';
import { claimFor } from './claims';
import { spendTry } from './limits';
import { addMessage, getMessage, markRead } from './messages';
import { claimMessageSchema } from './schemas';

export function messageRoutes(api: Api, context: Context) {
  const { db } = context;

  api.post(
    '/claims/:id/messages',
    {
      config: { access: ['guest', 'customer'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Write to the handler',
        params: idParams,
        body: messageFields,
        response: { 201: claimMessageSchema },
      },
    },
    async (request, reply) => {
      const claim = await claimFor(db, request.caller, request.params.id);
      const attempt = attemptOf(request);
      if (!(await madeEarlier(db, attempt))) await spendTry(db, request, 'message');

      const guestLanguage = claim.customerId ? undefined : languageOf(request);
      const message = { ...request.body, claimId: claim.id, fromHandler: false, guestLanguage };
      const made = await createOnce(db, attempt, (transaction, id) =>
        addMessage(context, transaction, { ...message, id, idempotencyKey: attempt?.key }),
      );
      return reply.status(201).send(await getMessage(db, claim.id, made.id));
    },
  );

  api.post(
    '/claims/:id/read',
    {
      config: { access: ['guest', 'customer'] },
      schema: {
        summary: "Mark the handler's messages as read",
        params: idParams,
        body: z.object({ upTo: recordId.describe('The last message that was seen') }),
        response: { 204: noContent },
      },
    },
    async ({ caller, params, body }, reply) => {
      const claim = await claimFor(db, caller, params.id);
      await db.transaction((transaction) => markRead(transaction, claim.id, body.upTo));
      return reply.status(204).send();
    },
  );
}
