import type { Module } from '../../module';
import { codeRoutes } from './code-routes';
import { sweepCodesJob } from './codes';
import { deviceRoutes } from './device-routes';
import { profileRoutes } from './profile-routes';
import { sendCodeJob } from './send-code';

export const accountsModule: Module = {
  name: 'accounts',
  routes(api, context) {
    codeRoutes(api, context);
    profileRoutes(api, context);
    deviceRoutes(api, context);
  },
  jobs: [sendCodeJob, sweepCodesJob],
};
