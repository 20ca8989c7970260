import { and, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { pushTokens } from '../../db/schema/notices';
import { sessions } from '../../db/schema/users';
import type { Api } from '../../http/api';
import { deviceOf, languageOf, type Customer } from '../../http/caller';
import { addressOf, spend, type Limit } from '../../http/limits';
import { Problem } from '../../http/problem';
import { noContent } from '../../http/wire';

const byAddress: Limit = { name: 'push-token-address', tries: 1000, minutes: 60 };

const expoPushToken = z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/);

/** Ending a session stops the pushes to its own device, so it may register no other. */
async function tieToDevice(transaction: Transaction, { sessionId }: Customer, device: string) {
  const [session] = await transaction
    .update(sessions)
    .set({ device: sql`coalesce(${sessions.device}, ${device})` })
    .where(eq(sessions.id, sessionId))
    .returning({ device: sessions.device });
  if (session?.device !== device) throw new Problem('forbidden');
}

export function pushTokenRoutes(api: Api, { db }: Context) {
  api.put(
    '/push-token',
    {
      config: { access: ['visitor', 'guest', 'customer'] },
      schema: {
        summary: "Register this device's push token",
        description:
          "From a customer, the device gets that account's notifications. Either way it gets those of its own guest reports, in the language of `Accept-Language`.",
        body: z.object({ token: expoPushToken }),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { caller } = request;
      const { token } = request.body;
      const device = deviceOf(request);
      if (caller.kind !== 'customer') await spend(db, byAddress, addressOf(request));

      // A locked app registers without a session, which must not cut it off from its account.
      const account = caller.kind === 'customer' && { userId: caller.userId };
      const values = { token, language: languageOf(request), ...account };
      await db.transaction(async (transaction) => {
        if (caller.kind === 'customer') await tieToDevice(transaction, caller, device);
        // A reinstalled app has a new device id, and may have its old token.
        await transaction
          .delete(pushTokens)
          .where(and(eq(pushTokens.token, token), ne(pushTokens.device, device)));
        await transaction
          .insert(pushTokens)
          .values({ device, ...values })
          .onConflictDoUpdate({ target: pushTokens.device, set: values });
      });
      return reply.status(204).send();
    },
  );

  api.delete(
    '/push-token',
    {
      config: { access: 'public' },
      schema: { summary: 'Stop all notifications to this device', response: { 204: noContent } },
    },
    async (request, reply) => {
      await db.delete(pushTokens).where(eq(pushTokens.device, deviceOf(request)));
      return reply.status(204).send();
    },
  );
}
