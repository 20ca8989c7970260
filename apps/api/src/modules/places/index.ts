import type { Module } from '../../module';
import { seedDemoPlaces } from './demo';
import { placeRoutes } from './routes';

export const placesModule: Module = {
  name: 'places',
  routes: placeRoutes,
  seedDemo: seedDemoPlaces,
};
