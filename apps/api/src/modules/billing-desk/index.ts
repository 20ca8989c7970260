import type { Module } from '../../module';
import { billingDeskRoutes } from './routes';

export const billingDeskModule: Module = { name: 'billing desk', routes: billingDeskRoutes };
