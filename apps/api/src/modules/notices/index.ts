import type { Module } from '../../module';
import { mailJob } from './mail';
import { pushJob } from './push';

export { languageOfCustomer, sendMail, type Letter } from './mail';
export { sendPush } from './push';

export const noticesModule: Module = { name: 'notices', jobs: [mailJob, pushJob] };
