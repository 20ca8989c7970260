import { email, optionalText } from '@insurance/domain/fields';
import { languages } from '@insurance/domain/language';
import { eq, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { sessions, users } from '../../db/schema/users';
import { bearerOf } from '../../http/access';
import type { Api } from '../../http/api';
import { deviceIfAny, hashOf } from '../../http/caller';
import { addressOf } from '../../http/limits';
import { noContent } from '../../http/wire';
import { isBackground } from './identify';
import { endSessions, hasRefreshToken, refreshSession, startSession } from './sessions';
import { checkPassword } from './sign-in';

const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    name: z.string(),
    role: z.enum(users.role.enumValues),
    language: z.enum(languages),
    biometricEnabled: z.boolean().describe('For this session'),
  })
  .meta({ id: 'User' });

const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

const refreshToken = z.string().max(200);

export function sessionRoutes(api: Api, { db }: Context) {
  api.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with a password',
        body: z.object({
          email,
          password: z.string().max(1000),
          deviceName: optionalText(100).optional(),
        }),
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const { email, password, deviceName } = request.body;
      const user = await checkPassword(db, email, password, addressOf(request));
      return startSession(db, user, { device: deviceIfAny(request), deviceName });
    },
  );

  api.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Swap a refresh token for new tokens',
        body: z.object({ refreshToken }),
        response: { 200: sessionSchema },
      },
    },
    (request) => refreshSession(db, request.body.refreshToken, !isBackground(request)),
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: {
        summary: 'End a session, by its Bearer token or its refresh token',
        body: z.object({ refreshToken: refreshToken.optional() }).nullish(),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const byAccess = eq(sessions.accessHash, hashOf(bearerOf(request) ?? ''));
      await endSessions(db, or(byAccess, hasRefreshToken(request.body?.refreshToken ?? '')));
      return reply.status(204).send();
    },
  );
}
