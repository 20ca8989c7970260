import type { Module } from '../../module';
import { paperlessRoutes } from './routes';

export const paperlessModule: Module = { name: 'paperless', routes: paperlessRoutes };
