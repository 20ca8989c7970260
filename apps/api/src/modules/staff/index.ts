import type { Module } from '../../module';
import { staffRoutes } from './routes';

export { getMember, type Member } from './members';

export const staffModule: Module = { name: 'staff', routes: staffRoutes };
