/** Writes the client's types from the routes. */
import { writeFile } from 'node:fs/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { buildApp } from '../src/app';
import type { Context } from '../src/context';
import { createLog } from '../src/log';
import { readSettings } from '../src/settings';

const target = new URL('../../../packages/api-client/src/schema.generated.ts', import.meta.url);

// Declaring routes calls no adapter and runs no query, so nothing has to be opened.
const settings = readSettings({});
const unopened: Partial<Context> = {
  settings,
  insurer: settings.insurer,
  integrationKey: '',
  log: createLog(settings),
  db: drizzle.mock(),
};
const app = await buildApp(unopened as Context);
await app.ready();

const ast = await openapiTS(app.swagger() as OpenAPI3, { defaultNonNullable: false });
const types = `// Made from the API's routes by \`npm run generate\`. Do not edit.\n\n${astToString(ast)}`;

await writeFile(target, types);
