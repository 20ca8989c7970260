import { fileURLToPath } from 'node:url';

// This file and the bundle made from it both lie one folder below the API's own.
const apiFolder = new URL('..', import.meta.url);
const resolve = (path: string) => fileURLToPath(new URL(path, apiFolder));

export const paths = {
  migrations: resolve('migrations'),
  data: resolve('data'),
  app: resolve('../mobile/dist'),
  console: resolve('../console/dist'),
  demoInsurer: resolve('../../config/demo-insurer.json'),
};
