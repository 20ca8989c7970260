import type { Transaction } from '../../../db/engine';
import type { FileFault } from '../faults';
import type { Kind } from '../kinds/kind';
import { MOST_FAULTS } from '../limits';
import { listOf, materialise, run, sameIn } from './statements';

/** Keeps one of the rows that repeat each other, and returns those that contradict each other. */
export async function settleRepeats(transaction: Transaction, kind: Kind): Promise<FileFault[]> {
  const [subject = ''] = kind.key;
  // Most files repeat little or nothing, so the comparisons run on the few rows that could.
  const shared = kind.key.filter((name) => kind.agreements.every(({ key }) => key.includes(name)));
  const repeated = `select staged.* from staged join (
    select ${listOf(shared)} from staged group by ${listOf(shared)} having count(*) > 1
  ) twice on ${sameIn(shared, 'staged', 'twice')}`;
  await materialise(transaction, 'repeated', repeated, subject);

  const faults: FileFault[] = [];
  for (const agreement of kind.agreements) {
    faults.push(...(await contradictions(transaction, agreement)));
  }
  await run(
    transaction,
    `delete from staged using (
       select line, min(line) over (partition by ${listOf(kind.key)}) as first from repeated
     ) twin where twin.line = staged.line and twin.line > twin.first`,
  );
  return faults;
}

async function contradictions(
  transaction: Transaction,
  { key, on, subject }: Kind['agreements'][number],
): Promise<FileFault[]> {
  const differences = on.map(
    (name) => `when "${name}" is distinct from first_value("${name}") over twins then '${name}'`,
  );
  const rows = await run<{ line: number; first: number; column: string }>(
    transaction,
    `select * from (
       select line, first_value(line) over twins as first, case ${differences.join(' ')} end as "column"
       from repeated window twins as (partition by ${listOf(key)} order by line)
     ) compared where "column" is not null order by line limit ${MOST_FAULTS}`,
  );
  return rows.map(({ line, first, column }) => ({
    line,
    column,
    code: 'duplicate',
    message: `Ambiguous: line ${first} has the same ${subject} with another value. Keep one of them.`,
  }));
}

export async function brokenReferences(transaction: Transaction, kind: Kind): Promise<FileFault[]> {
  const faults: FileFault[] = [];
  for (const { column, message, lines } of kind.references) {
    const rows = await run<{ line: number }>(
      transaction,
      `${lines} order by line limit ${MOST_FAULTS}`,
    );
    faults.push(...rows.map(({ line }) => ({ line, column, code: 'not_found', message })));
  }
  return faults;
}
