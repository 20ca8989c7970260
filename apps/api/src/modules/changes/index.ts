import type { Module } from '../../module';
import { seedDemoChanges } from './demo';
import { licenceRoutes } from './licence-routes';
import { reviewJob } from './review';
import { changeRoutes } from './routes';
import { underwritingRoutes } from './staff-routes';

export const changesModule: Module = {
  name: 'changes',
  routes(api, context) {
    changeRoutes(api, context);
    underwritingRoutes(api, context);
    licenceRoutes(api, context);
  },
  jobs: [reviewJob],
  seedDemo: seedDemoChanges,
};
