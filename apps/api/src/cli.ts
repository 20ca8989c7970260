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

program
  .command('import')
  .description('import CSV files of policies, vehicles, drivers, coverages or places')
  .argument('<files...>', 'files or folders, in any order')
  .option('--dry-run', 'check and count, but write nothing')
  .option('--url <url>', 'the running server (default: localhost, on PORT)')
  .option('--kind <kind>', "the files' kind (default: told by each file's header)")
  .addHelpText(
    'after',
    '\nThe key is INTEGRATION_API_KEY, or that of the demo that runs in this folder.' +
      '\nExit codes: 0 imported, 1 a file was refused, 2 the import could not be tried.',
  )
  .action(async (files: string[], options: object) => {
    const { importBook } = await import('./commands/import');
    process.exitCode = await importBook(files, options, process.env);
  });

program
  .command('create-admin')
  .description('print a link that sets up an admin, or lets a member of staff back in as one')
  .argument('<email>')
  .option('--name <name>', 'as colleagues and customers see it (default: the email)')
  .action(async (email: string, options: { name?: string }) =>
    (await import('./commands/create-admin')).createAdmin(email, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
