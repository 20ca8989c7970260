import type { Module } from '../../module';
import { seedDemoClaims } from './demo';
import { messageRoutes } from './message-routes';
import { photoRoutes } from './photo-routes';
import { claimRoutes } from './routes';
import { staffMessageRoutes } from './staff-message-routes';
import { staffClaimRoutes } from './staff-routes';

export const claimsModule: Module = {
  name: 'claims',
  async routes(api, context) {
    claimRoutes(api, context);
    messageRoutes(api, context);
    await api.register((scope) => photoRoutes(scope, context));
    staffClaimRoutes(api, context);
    staffMessageRoutes(api, context);
  },
  seedDemo: seedDemoClaims,
};
