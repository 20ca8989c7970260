import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { audit } from '../audit';
import { invite, reinvite } from './invitations';
import { selectMembers } from './members';

/** Also the way back in when every admin is locked out, so it takes existing staff too. */
export function inviteAdmin(context: Context, email: string, name?: string): Promise<string> {
  return context.db.transaction(async (transaction) => {
    const [member] = await selectMembers(transaction, eq(users.email, email));
    const id = member?.id ?? randomUUID();
    const admin = { email, name: name ?? member?.name ?? email, role: 'admin' as const };
    await audit(transaction, { kind: 'command line' }, 'staff.invited', id, admin);
    if (!member) return invite(context, transaction, id, admin);

    const link = await reinvite(context, transaction, id);
    await transaction
      .update(users)
      .set({ ...admin, disabledAt: null })
      .where(eq(users.id, id));
    return link;
  });
}
