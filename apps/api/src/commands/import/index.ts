import { SingleBar } from 'cli-progress';
import { kindNames, type ImportResult } from '../../modules/imports';
import { StartupError } from '../../startup-error';
import { findFiles, type BookFile } from './files';
import { findTarget, type Target } from './target';
import { upload, type Refusal } from './upload';

interface Options {
  url?: string;
  kind?: string;
  dryRun?: boolean;
}

const EXIT = { done: 0, refused: 1, couldNotRun: 2 };

/** The `import` command. Returns its exit code. */
export async function importBook(names: string[], options: Options, env: NodeJS.ProcessEnv) {
  // npm runs a script from the project's root, and keeps a --dry-run that has no `--` before it.
  const isNpmScript = env.npm_lifecycle_event === 'import';
  const base = (isNpmScript && env.INIT_CWD) || process.cwd();
  const dryRun = Boolean(options.dryRun) || (isNpmScript && env.npm_config_dry_run === 'true');

  try {
    const kind = kindNames.find((name) => name === options.kind);
    if (options.kind && !kind) throw new StartupError(`--kind is one of ${kindNames.join(', ')}.`);
    const files = await findFiles(names, base, kind);
    const target = await findTarget(options.url, env);
    return await (dryRun ? checkAll(target, files) : importAll(target, files));
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    return EXIT.couldNotRun;
  }
}

async function importAll(target: Target, files: BookFile[]) {
  for (const [index, file] of files.entries()) {
    if (await send(target, file, {})) continue;
    const rest = files.slice(index + 1).map(({ name }) => name);
    if (rest.length > 0) console.error(`Not tried: ${rest.join(', ')}`);
    return EXIT.refused;
  }
  return EXIT.done;
}

/** Goes on after a refusal, so that one run shows what is wrong with every file. */
async function checkAll(target: Target, files: BookFile[]) {
  let exitCode = EXIT.done;
  let awaitsEarlierFile = false;
  let hasSkipped = false;
  for (const file of files) {
    const skipReferences = awaitsEarlierFile && !['policies', 'places'].includes(file.kind);
    const result = await send(target, file, {
      dryRun: 'true',
      skipReferences: `${skipReferences}`,
    });
    if (!result) exitCode = EXIT.refused;
    hasSkipped ||= skipReferences;
    awaitsEarlierFile ||= ['policies', 'vehicles'].includes(file.kind) && result?.created !== 0;
  }
  console.log('This was a dry run: nothing was written.');
  if (hasSkipped) {
    console.log(
      'Rows may refer to what an earlier file adds, so only the real import checks that.',
    );
  }
  return exitCode;
}

async function send(target: Target, file: BookFile, query: Record<string, string>) {
  const bar = new SingleBar({
    format: '{bar} {percentage}% {stage}, {duration_formatted}',
    clearOnComplete: true,
  });
  bar.start(file.size, 0, { stage: `sending ${file.kind}` });
  const outcome = await upload(target, file, query, (bytes) => {
    bar.update(bytes, {
      stage: `${bytes < file.size ? 'sending' : 'sent, now checking'} ${file.kind}`,
    });
  }).finally(() => bar.stop());

  if ('code' in outcome) {
    printRefusal(file, outcome);
    return undefined;
  }
  printResult(file, outcome);
  return outcome;
}

function printResult({ name, kind }: BookFile, result: ImportResult) {
  const counts = Object.entries(result).map(([what, n]) => `${n.toLocaleString('en-US')} ${what}`);
  console.log(`${name} (${kind}): ${counts.join(', ')}`);
}

function printRefusal({ name }: BookFile, { errors = [], detail, status }: Refusal) {
  if (status >= 500) throw new StartupError(`${name}: ${detail}`);
  for (const { line, column, message } of errors) {
    console.error(`${name}, line ${line}${column ? `, column ${column}` : ''}: ${message}`);
  }
  console.error(`${name}: ${detail}`);
}
