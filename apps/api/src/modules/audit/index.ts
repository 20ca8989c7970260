import type { Module } from '../../module';
import { auditRoutes } from './routes';

export { audit } from './record';

export const auditModule: Module = { name: 'audit', routes: auditRoutes };
