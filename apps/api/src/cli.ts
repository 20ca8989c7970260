#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { StartupError } from './startup-error';

const { name, description, version } = manifest;

// Each command loads its own code, so that `--help` and `import` do not wait for the server's.
program.name(name).description(description).version(version).showHelpAfterError();

program
  .command('serve', { isDefault: true })
  .description('serve the app, the console and the API (the demo, unless DATABASE_URL is set)')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('migrate')
  .description("bring the database's tables up to this release")
  .action(async () => (await import('./commands/migrate')).migrate());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
