import type { Module } from '../../module';
import { seedDemoRequests } from './demo';
import { serviceRequestRoutes } from './routes';
import { dispatchRoutes } from './staff-routes';

export const serviceRequestsModule: Module = {
  name: 'service-requests',
  routes(api, context) {
    serviceRequestRoutes(api, context);
    dispatchRoutes(api, context);
  },
  seedDemo: seedDemoRequests,
};
