import type { Module } from '../../module';
import { messageRoutes } from './message-routes';
import { photoRoutes } from './photo-routes';
import { claimRoutes } from './routes';

export const claimsModule: Module = {
  name: 'claims',
  async routes(api, context) {
    claimRoutes(api, context);
    messageRoutes(api, context);
    await api.register((scope) => photoRoutes(scope, context));
  },
};
