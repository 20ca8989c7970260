import { staffRoles } from '@insurance/domain/staff';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/engine';
import { staffProfiles } from '../../db/schema/staff';
import { users } from '../../db/schema/users';
import { found } from '../../http/problem';

export const memberSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable().describe("Null for the insurer's claims line"),
    role: z.enum(staffRoles),
    status: z.enum(['invited', 'active', 'disabled']),
  })
  .meta({ id: 'StaffMember' });
export type Member = z.infer<typeof memberSchema>;

const status = sql<Member['status']>`case
  when ${users.disabledAt} is not null then 'disabled'
  when ${staffProfiles.invitationHash} is not null then 'invited'
  else 'active' end`;

export function selectMembers(db: Database, which?: SQL) {
  const { id, name, email } = users;
  const role = sql<Member['role']>`${users.role}`;
  return (
    db
      .select({ id, name, email, role, phone: staffProfiles.phone, status })
      .from(users)
      .leftJoin(staffProfiles, eq(staffProfiles.userId, users.id))
      // Staff have no customer id, and that column's index finds them among millions of customers.
      .where(and(sql`${users.customerId} is null`, inArray(users.role, staffRoles), which))
  );
}

export async function getMember(db: Database, id: string): Promise<Member> {
  const [member] = await selectMembers(db, eq(users.id, id));
  return found(member);
}
