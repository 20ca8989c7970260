import type { Module } from '../../module';
import { mapRoutes } from './routes';

export const mapModule: Module = { name: 'map', routes: mapRoutes };
