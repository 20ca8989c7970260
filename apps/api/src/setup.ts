import type { Context } from './context';
import { setUpOnce } from './db/installation';
import type { Worker } from './db/jobs';
import { modules } from './modules';

/** Makes a queue for every module's jobs, and returns their workers, not yet started. */
export async function declareJobs(context: Context): Promise<Worker[]> {
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  await context.connection.alone(() => context.jobs.declare(jobs));
  return jobs.map((job) => ({ ...job, work: (payload) => job.run(context, payload) }));
}

export async function seedDemo(context: Context): Promise<void> {
  for (const module of modules) {
    if (!module.seedDemo) continue;
    await setUpOnce(context.db, `demo ${module.name}`, async () => module.seedDemo?.(context));
  }
}
