import type { Module } from '../../module';
import { seedDemoBook } from './demo';
import { importRoutes } from './routes';

export { kindOf } from './file/header';
export { importFile, type ImportResult } from './import-file';
export { kindNames, type KindName } from './kinds';
export { afterImports } from './lock';

export const importsModule: Module = {
  name: 'imports',
  routes: importRoutes,
  seedDemo: seedDemoBook,
};
