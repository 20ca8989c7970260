import type { Module } from '../../module';
import { idCardRoutes } from './routes';

export const idCardsModule: Module = { name: 'id-cards', routes: idCardRoutes };
