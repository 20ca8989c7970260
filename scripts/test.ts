/** Runs every suite, even after one has failed, and fails if any did. */
import { installBrowserIfMissing } from './browser';
import { run } from './run';

const suites = {
  'Rules and API': 'npx vitest run',
  'Phone code': 'npm test -w apps/mobile',
  'Browser flows': 'npm run test:e2e',
};

await installBrowserIfMissing();

const results: string[] = [];
for (const [name, command] of Object.entries(suites)) {
  const outcome = await run(command).then(
    () => 'passed',
    () => 'FAILED',
  );
  if (outcome === 'FAILED') process.exitCode = 1;
  results.push(`${name}: ${outcome}`);
}
console.log(`\n${results.join('\n')}`);
