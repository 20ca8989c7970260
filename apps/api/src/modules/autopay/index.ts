import type { Module } from '../../module';
import { reminderJob } from './reminders';
import { autopayRoutes } from './routes';
import { autopayJob } from './run';

export { stopAutopaysWith } from './autopays';

export const autopayModule: Module = {
  name: 'autopay',
  routes: autopayRoutes,
  jobs: [autopayJob, reminderJob],
};
