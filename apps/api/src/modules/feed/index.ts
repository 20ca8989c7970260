import type { Module } from '../../module';
import { cutOffJob } from './cut-off';
import { feedRoutes } from './routes';

export { bookTime } from './cut-off';
export { publish } from './publish';

export const feedModule: Module = { name: 'feed', routes: feedRoutes, jobs: [cutOffJob] };
