import { deletionFields, passwordChangeFields } from '@insurance/domain/credentials';
import { languages } from '@insurance/domain/language';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { isGiven, prepared } from '../../db/prepared';
import { pushTokens } from '../../db/schema/notices';
import { sessions, users } from '../../db/schema/users';
import type { Api } from '../../http/api';
import { customerOf } from '../../http/caller';
import { giveBack, spend, type Limit } from '../../http/limits';
import { Problem } from '../../http/problem';
import { noContent } from '../../http/wire';
import { hashNewPassword, passwordMatches } from '../sessions';
import { deleteAccount, setPassword } from './accounts';

const preferences = z.object({
  language: z.enum(languages).describe('Of emails'),
  notificationsEnabled: z.boolean(),
  remindersEnabled: z.boolean().describe('Before a bill is due'),
});

const profileSchema = preferences
  .extend({
    id: z.string(),
    email: z.string(),
    name: z.string(),
    biometricEnabled: z.boolean().describe('For this session'),
    pushToken: z.string().nullable().describe('For this device'),
  })
  .meta({ id: 'Profile' });

const wrongPasswords: Limit = { name: 'confirm-password', tries: 5, minutes: 15 };

const userOfSession = prepared('user_of_session', (db) =>
  db
    .select({
      ...getTableColumns(users),
      biometricEnabled: sql<boolean>`${sessions.rememberedUntil} is not null`,
      pushToken: pushTokens.token,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      pushTokens,
      and(eq(pushTokens.device, sessions.device), eq(pushTokens.userId, users.id)),
    )
    .where(isGiven(sessions.id, 'sessionId')),
);

export function profileRoutes(api: Api, context: Context) {
  const { db, insurer } = context;

  async function userOf(request: FastifyRequest) {
    const [user] = await userOfSession(db, { sessionId: customerOf(request).sessionId });
    // The session may have ended since the request was let in.
    if (!user) throw new Problem('unauthorized');
    return user;
  }

  /** An unlocked phone in the wrong hands is not enough to take or destroy the account. */
  async function confirmedUser(request: FastifyRequest, password: string) {
    const user = await userOf(request);
    await spend(db, wrongPasswords, user.id);
    if (!(await passwordMatches(user.passwordHash, password))) {
      throw new Problem('password_wrong', { field: 'currentPassword' });
    }
    await giveBack(db, wrongPasswords, user.id);
    return user;
  }

  api.get(
    '/me',
    {
      config: { access: ['customer'] },
      schema: { summary: 'The signed-in customer', response: { 200: profileSchema } },
    },
    userOf,
  );

  api.patch(
    '/me',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'Change the language, notifications or payment reminders',
        body: preferences.partial(),
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      if (Object.keys(request.body).length > 0) {
        await db
          .update(users)
          .set(request.body)
          .where(eq(users.id, customerOf(request).userId));
      }
      return userOf(request);
    },
  );

  api.put(
    '/me/password',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'Change the password, and end every other session',
        body: passwordChangeFields,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { currentPassword, password } = request.body;
      const user = await confirmedUser(request, currentPassword);
      const hash = await hashNewPassword(password, [insurer.name, user.name, user.email]);
      await db.transaction((transaction) =>
        setPassword(context, transaction, user, hash, customerOf(request).sessionId),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/me/deletion',
    {
      config: { access: ['customer'] },
      schema: {
        summary: "Delete the account. The insurer's records stay",
        body: deletionFields,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await deleteAccount(context, await confirmedUser(request, request.body.currentPassword));
      return reply.status(204).send();
    },
  );
}
