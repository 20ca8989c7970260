import { enrollmentFields } from '@insurance/domain/staff';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { authenticatorOf, sessionSchema, startSession } from '../sessions';
import { acceptInvitation, findInvitation } from './invitations';

const token = z.string().max(200).describe("From the invitation's link");

export function invitationRoutes(api: Api, context: Context) {
  api.post(
    '/staff/invitation/open',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whom an invitation is for, and the secret for their authenticator app',
        body: z.object({ token }),
        response: {
          200: z
            .object({
              name: z.string(),
              email: z.string(),
              secret: z.string(),
              otpauthUri: z.string(),
            })
            .meta({ id: 'OpenedInvitation' }),
        },
      },
    },
    async ({ body }) => {
      const { user, profile } = await findInvitation(context.db, body.token);
      const authenticator = authenticatorOf(context, profile, user.email);
      return { ...user, secret: authenticator.secret.base32, otpauthUri: authenticator.toString() };
    },
  );

  api.post(
    '/staff/invitation/accept',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Choose a password, confirm the authenticator, and sign in',
        body: enrollmentFields.extend({ token }),
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => startSession(context.db, await acceptInvitation(context, body), {}),
  );
}
