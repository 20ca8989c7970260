import { demoSignIns } from '@insurance/domain/demo';
import { invitationFields, memberFields } from '@insurance/domain/staff';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { staffProfiles } from '../../db/schema/staff';
import { sessions, users } from '../../db/schema/users';
import type { Api } from '../../http/api';
import { staffOf } from '../../http/caller';
import { attemptOf, createOnce } from '../../http/idempotency';
import { Problem } from '../../http/problem';
import { idParams } from '../../http/wire';
import { audit } from '../audit';
import { endSessions } from '../sessions';
import { invite, mailInvitation, reinvite } from './invitations';
import { getMember, memberSchema, type Member } from './members';

const memberChanges = memberFields.extend({ disabled: z.boolean() }).partial();

async function changeMember(
  transaction: Transaction,
  member: Member,
  changes: z.infer<typeof memberChanges>,
) {
  const { id } = member;
  const { name = member.name, role, phone = member.phone, disabled } = changes;
  const access = disabled !== undefined && { disabledAt: disabled ? new Date() : null };
  await transaction.update(staffProfiles).set({ phone }).where(eq(staffProfiles.userId, id));
  await transaction
    .update(users)
    .set({ name, role, ...access })
    .where(eq(users.id, id));
  if (disabled) await endSessions(transaction, eq(sessions.userId, id));
}

export function adminRoutes(api: Api, context: Context) {
  const { db } = context;

  function refuseDemoStaff({ email }: Member) {
    const isOffered = demoSignIns.some((signIn) => signIn.email === email);
    if (isOffered && context.settings.mode === 'demo') throw new Problem('staff_demo_account');
  }

  /** So that there is always an admin left. */
  function refuseSelf(request: FastifyRequest, { id }: Member) {
    if (staffOf(request).userId === id) throw new Problem('staff_own_account');
  }

  api.post(
    '/staff/members',
    {
      config: { access: ['admin'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Invite a member of staff by mail',
        body: invitationFields,
        response: { 201: memberSchema },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      const made = await createOnce(db, attemptOf(request), async (transaction, id) => {
        const link = await invite(context, transaction, id, body);
        await mailInvitation(context, transaction, body.email, link);
        await audit(transaction, caller, 'staff.invited', id, {
          email: body.email,
          role: body.role,
        });
      });
      return reply.status(201).send(await getMember(db, made.id));
    },
  );

  api.patch(
    '/staff/members/:id',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Change a member of staff, or disable them, which signs them out at once',
        params: idParams,
        body: memberChanges,
        response: { 200: memberSchema },
      },
    },
    async (request) => {
      const { caller, params, body } = request;
      const member = await getMember(db, params.id);
      refuseDemoStaff(member);
      if (body.disabled || body.role === 'handler') refuseSelf(request, member);

      await db.transaction(async (transaction) => {
        await changeMember(transaction, member, body);
        await audit(transaction, caller, 'staff.changed', member.id, {
          email: member.email,
          ...body,
        });
      });
      return getMember(db, member.id);
    },
  );

  api.post(
    '/staff/members/:id/invitation',
    {
      config: { access: ['admin'], idempotencyKey: 'optional' },
      schema: {
        summary: "End a member's password and authenticator, and mail a new invitation",
        params: idParams,
        response: { 200: memberSchema },
      },
    },
    async (request) => {
      const member = await getMember(db, request.params.id);
      const { id, email } = member;
      refuseDemoStaff(member);
      refuseSelf(request, member);

      await createOnce(db, attemptOf(request), async (transaction) => {
        await mailInvitation(context, transaction, email, await reinvite(context, transaction, id));
        await audit(transaction, request.caller, 'staff.reinvited', id, { email });
      });
      return getMember(db, id);
    },
  );
}
