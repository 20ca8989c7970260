import type { Module } from '../../module';
import { mailJob } from './mail';
import { pushJob } from './push';
import { pushTokenRoutes } from './token-routes';

export { languageOfCustomer, sendMail, type Letter } from './mail';
export { sendPush } from './push';

export const noticesModule: Module = {
  name: 'notices',
  routes: pushTokenRoutes,
  jobs: [mailJob, pushJob],
};
