import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { staffOf } from '../../http/caller';
import { getMember, memberSchema } from './members';

export function staffRoutes(api: Api, { db }: Context) {
  api.get(
    '/staff/me',
    {
      config: { access: ['handler'] },
      schema: { summary: 'The signed-in member of staff', response: { 200: memberSchema } },
    },
    (request) => getMember(db, staffOf(request).userId),
  );
}
