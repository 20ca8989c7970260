import type { Module } from '../../module';
import { deploymentRoutes } from './routes';

export { describeDeployment } from './deployment';

export const deploymentModule: Module = { name: 'deployment', routes: deploymentRoutes };
