import type { Module } from '../../module';
import { expressPayRoutes } from './routes';

export const expressPayModule: Module = { name: 'express pay', routes: expressPayRoutes };
