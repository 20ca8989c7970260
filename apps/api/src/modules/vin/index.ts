import type { Module } from '../../module';
import { vinRoutes } from './routes';

export const vinModule: Module = { name: 'vin', routes: vinRoutes };
