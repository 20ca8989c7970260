import { signInFields } from '@insurance/domain/credentials';
import { authenticatorCode } from '@insurance/domain/staff';
import { eq, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { sessions } from '../../db/schema/users';
import { bearerOf } from '../../http/access';
import type { Api } from '../../http/api';
import { deviceIfAny, deviceOf, hashOf } from '../../http/caller';
import { addressOf } from '../../http/limits';
import { noContent, recordId } from '../../http/wire';
import { audit } from '../audit';
import { checkSecondFactor } from './authenticator';
import { deviceName, sessionSchema } from './schemas';
import { hasRefreshToken, refreshSession } from './sessions';
import { checkPassword, startPasswordSession } from './sign-in';
import { endOnDevice, endSessions } from './sign-out';

const refreshToken = z.string().max(200);

export function sessionRoutes(api: Api, context: Context) {
  const { db } = context;

  api.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with a password',
        body: signInFields.extend({
          code: authenticatorCode.optional().describe("From a member of staff's authenticator app"),
          deviceName,
          biometrics: z
            .boolean()
            .optional()
            .describe('The device keeps the refresh token behind them'),
        }),
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const { email, password, code, ...options } = request.body;
      const device = deviceIfAny(request);
      const user = await checkPassword(db, email, password, {
        address: addressOf(request),
        device,
      });
      if (user.role === 'customer') return startPasswordSession(db, user, { device, ...options });

      await checkSecondFactor(context, user.id, code);
      await audit(db, { userId: user.id, name: user.name }, 'staff.signed_in', user.id);
      // Never for 90 days, which would get around the code.
      return startPasswordSession(db, user, { device, deviceName: options.deviceName });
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
    (request) => refreshSession(db, request.body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: {
        summary: 'End a session, by its Bearer token or its refresh token',
        description:
          'A device that holds neither any more sends `sessionId` with its `X-Device-Id`.',
        body: z
          .object({ refreshToken: refreshToken.optional(), sessionId: recordId.optional() })
          .nullish(),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const sessionId = request.body?.sessionId;
      if (sessionId) await endOnDevice(db, sessionId, deviceOf(request));

      const byAccess = eq(sessions.accessHash, hashOf(bearerOf(request) ?? ''));
      await endSessions(db, or(byAccess, hasRefreshToken(request.body?.refreshToken ?? '')));
      return reply.status(204).send();
    },
  );
}
