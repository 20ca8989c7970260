import type { Module } from '../../module';
import { mailJob } from './mail';
import { pushJob, receiptsJob } from './push';
import { sentRoutes } from './sent-routes';
import { pushTokenRoutes } from './token-routes';

export { languageOfCustomer, selectLanguage } from './language';
export { sendMail, type Letter } from './mail';
export { pushToReporter, sendPush } from './push';

export const noticesModule: Module = {
  name: 'notices',
  routes(api, context) {
    pushTokenRoutes(api, context);
    sentRoutes(api, context);
  },
  jobs: [mailJob, pushJob, receiptsJob],
};
