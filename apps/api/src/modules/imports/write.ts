import type { Transaction } from '../../db/engine';
import { refusal } from './faults';
import { lockImports } from './lock';
import type { Prepared } from './prepare';
import { brokenReferences, settleRepeats } from './sql/checks';
import { stage } from './sql/stage';
import { run } from './sql/statements';

export interface WriteOptions {
  dryRun?: boolean;
  /** For a dry run of several files: what a row refers to may be in one that was not written. */
  skipReferences?: boolean;
}

export async function write(
  transaction: Transaction,
  { kind, rows, count, faults, has }: Prepared,
  { dryRun = false, skipReferences = false }: WriteOptions,
  isServer: boolean,
) {
  await lockImports(transaction);
  await run(transaction, "set local work_mem = '64MB'");
  await run(transaction, 'set local jit = off');
  await stage(transaction, kind, rows, isServer);

  const allFaults = [
    ...faults,
    ...(await settleRepeats(transaction, kind)),
    ...(dryRun && skipReferences ? [] : await brokenReferences(transaction, kind)),
  ];
  if (allFaults.length > 0) throw refusal(allFaults);

  const { created, updated } = await kind.merge(transaction, has, dryRun);
  return { created, updated, unchanged: count - created - updated };
}
