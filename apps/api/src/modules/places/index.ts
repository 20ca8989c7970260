import type { Module } from '../../module';
import { placeRoutes } from './routes';

export const placesModule: Module = { name: 'places', routes: placeRoutes };
