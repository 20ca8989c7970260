import type { Module } from '../../module';
import { adminRoutes } from './admin-routes';
import { invitationRoutes } from './invitation-routes';
import { staffRoutes } from './routes';

export { inviteAdmin } from './first-admin';
export { getMember } from './members';

export const staffModule: Module = {
  name: 'staff',
  routes(api, context) {
    staffRoutes(api, context);
    adminRoutes(api, context);
    invitationRoutes(api, context);
  },
};
