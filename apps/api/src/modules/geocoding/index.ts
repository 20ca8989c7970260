import type { Module } from '../../module';
import { geocodingRoutes } from './routes';

export { geocode, isMilitaryZip, localityNear } from './geocode';
export { townKey } from './spelling';
export { townTable, type Town } from './towns';

export const geocodingModule: Module = { name: 'geocoding', routes: geocodingRoutes };
