import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { addressOf, spend, type Limit } from '../../http/limits';
import { found, Problem } from '../../http/problem';
import { noContent } from '../../http/wire';
import { orUnavailable, setupNewsJob } from '../saved-methods';
import { chargeNewsJob } from './resolver';

const LARGEST_WEBHOOK_BYTES = 1_000_000;
/** The insurer pays for each account that is verified this way. */
const bankLogins: Limit = { name: 'bank-login', tries: 20, minutes: 60 };

export async function processorRoutes(api: Api, context: Context) {
  api.post(
    '/bank-logins',
    {
      config: { access: ['customer', 'guest'] },
      schema: {
        summary: 'Start verifying a bank account by signing in to the bank',
        description:
          "The processor's SDK turns the secret into a `paymentToken`. A 404 with the test gateway.",
        response: { 200: z.object({ clientSecret: z.string() }) },
      },
    },
    async (request) => {
      const { caller } = request;
      if (caller.kind === 'guest' && caller.scope !== 'bills') throw new Problem('forbidden');
      await spend(
        context.db,
        bankLogins,
        caller.kind === 'customer' ? caller.customerId : addressOf(request),
      );
      return {
        clientSecret: await orUnavailable(context, found(context.processor.startBankLogin?.())),
      };
    },
  );

  api.post(
    '/test-gateway/challenges',
    {
      config: { access: 'public' },
      schema: {
        summary: "Answer the test gateway's 3-D Secure challenge",
        description: 'A 404 with a real processor, and so always in production.',
        body: z.object({ clientSecret: z.string().max(200), passed: z.boolean() }),
        response: { 204: noContent },
      },
    },
    async ({ body }, reply) => {
      const chargeId = await context.processor.answerTestChallenge?.(
        body.clientSecret,
        body.passed,
      );
      await chargeNewsJob.run(context, { chargeId: found(chargeId) });
      return reply.status(204).send();
    },
  );

  await api.register(async (raw: Api) => {
    // The signature is over the very bytes that were sent.
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );

    raw.post(
      '/webhooks/stripe',
      {
        config: { access: 'public' },
        bodyLimit: LARGEST_WEBHOOK_BYTES,
        schema: { summary: "Stripe's signed events", response: { 204: noContent } },
      },
      async ({ body, headers }, reply) => {
        const { db, jobs, processor } = context;
        const signature = String(headers['stripe-signature']);
        const news = Buffer.isBuffer(body) ? processor.readWebhook?.(body, signature) : undefined;
        if (!news) throw new Problem('bad_request');
        const { chargeId, setupId } = news;
        await db.transaction(async (transaction) => {
          if (chargeId) await jobs.enqueue(transaction, chargeNewsJob, { chargeId });
          if (setupId) await jobs.enqueue(transaction, setupNewsJob, { setupId });
        });
        return reply.status(204).send();
      },
    );
  });
}
