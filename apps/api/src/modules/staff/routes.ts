import { z } from 'zod';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import type { Api } from '../../http/api';
import { staffOf } from '../../http/caller';
import { getMember, memberSchema, selectMembers } from './members';

export function staffRoutes(api: Api, { db }: Context) {
  api.get(
    '/staff/me',
    {
      config: { access: ['handler'] },
      schema: { summary: 'The signed-in member of staff', response: { 200: memberSchema } },
    },
    (request) => getMember(db, staffOf(request).userId),
  );

  api.get(
    '/staff/members',
    {
      config: { access: ['handler'] },
      schema: { summary: 'All staff, by name', response: { 200: z.array(memberSchema) } },
    },
    () => selectMembers(db).orderBy(users.name),
  );
}
