/** Nobody chooses a password for someone else: staff get a link, and enroll themselves. */
import { randomBytes } from 'node:crypto';
import { INVITATION_DAYS, type Invitation } from '@insurance/domain/staff';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { only, type Database, type Transaction } from '../../db/engine';
import { staffProfiles } from '../../db/schema/staff';
import { sessions, users } from '../../db/schema/users';
import { hashOf } from '../../http/caller';
import { Problem } from '../../http/problem';
import { audit } from '../audit';
import { sendMail } from '../notices';
import {
  endSessions,
  hashNewPassword,
  hashPassword,
  newSealedSecret,
  spendCode,
} from '../sessions';

const newSecret = () => randomBytes(32).toString('base64url');

/** Ends a member's password, authenticator and sessions, and returns the link that sets new ones. */
export async function reinvite(context: Context, transaction: Transaction, userId: string) {
  const token = newSecret();
  const fresh = {
    authenticatorSealed: newSealedSecret(context),
    lastCodeStep: 0,
    invitationHash: hashOf(token),
    invitationExpiresAt: new Date(Date.now() + INVITATION_DAYS * 86_400_000),
  };
  await transaction
    .insert(staffProfiles)
    .values({ userId, ...fresh })
    .onConflictDoUpdate({ target: staffProfiles.userId, set: fresh });
  await transaction
    .update(users)
    .set({ passwordHash: await hashPassword(newSecret()) })
    .where(eq(users.id, userId));
  await endSessions(transaction, eq(sessions.userId, userId));
  // After the #, which browsers send to no server, so that it is in no proxy's log.
  return `${context.publicUrl}/console/invitation#${token}`;
}

export async function invite(
  context: Context,
  transaction: Transaction,
  id: string,
  { phone, ...member }: Invitation,
) {
  const added = await transaction
    .insert(users)
    .values({ ...member, id, passwordHash: '' })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (added.length === 0) throw new Problem('staff_email_taken', { field: 'email' });

  const link = await reinvite(context, transaction, id);
  await transaction
    .update(staffProfiles)
    .set({ phone: phone ?? null })
    .where(eq(staffProfiles.userId, id));
  return link;
}

export function mailInvitation(
  context: Context,
  transaction: Transaction,
  to: string,
  link: string,
) {
  // The console is in English alone.
  const letter = {
    subject: 'Set up your staff account',
    text: `An admin has invited you to the staff console. Open this link within ${INVITATION_DAYS} days to choose a password and connect an authenticator app:\n\n${link}\n\nIt works once. If you had a password for the console, it no longer works.`,
  };
  return sendMail(context, transaction, { to, language: 'en', letter: { en: letter, es: letter } });
}

export async function findInvitation(db: Database, token: string) {
  const [invitation] = await db
    .select({ user: users, profile: staffProfiles })
    .from(staffProfiles)
    .innerJoin(users, eq(users.id, staffProfiles.userId))
    .where(
      and(
        eq(staffProfiles.invitationHash, hashOf(token)),
        gt(staffProfiles.invitationExpiresAt, new Date()),
        isNull(users.disabledAt),
      ),
    );
  if (!invitation) throw new Problem('invitation_dead');
  return invitation;
}

/** A first code proves that the authenticator works, before the account depends on it. */
export async function acceptInvitation(
  context: Context,
  { token, password, code }: Record<'token' | 'password' | 'code', string>,
) {
  const { db, insurer } = context;
  const { user, profile } = await findInvitation(db, token);
  const passwordHash = await hashNewPassword(password, [insurer.name, user.name, user.email]);
  await spendCode(context, profile, code);

  return db.transaction(async (transaction) => {
    const used = await transaction
      .update(staffProfiles)
      .set({ invitationHash: null, invitationExpiresAt: null })
      .where(eq(staffProfiles.invitationHash, hashOf(token)))
      .returning({ userId: staffProfiles.userId });
    if (used.length === 0) throw new Problem('invitation_dead');

    await audit(transaction, { userId: user.id, name: user.name }, 'staff.enrolled', user.id);
    return only(
      await transaction
        .update(users)
        .set({ passwordHash })
        .where(eq(users.id, user.id))
        .returning(),
    );
  });
}
