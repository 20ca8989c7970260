import { only, type Transaction } from '../../../db/engine';
import type { Written } from '../kinds/kind';
import { listOf, refreshStatistics, run } from './statements';

/** How a file's rows (`given`) go into a table's (`stored`). Every value is an SQL expression. */
export interface Merge {
  table: string;
  source: string;
  match: string;
  /** A column that no stored row lacks. */
  identity: string;
  /** Columns that are set when a row is created, and never again. */
  fixed: Record<string, string>;
  /** The other columns of a new row. */
  values: Record<string, string>;
  /** Where an existing row does not simply take `values`. */
  revisions?: Record<string, string>;
  /** Columns that follow the others, but whose difference is no change. */
  incidental?: string[];
  skipWhen?: string;
  alsoChangedWhen?: string;
  /** Whether rows belong to a policy, whose lock must be taken before theirs. */
  locksPolicies?: boolean;
}

/** Values that come straight from the source's columns of the same names. */
export function asGiven(...columns: string[]): Record<string, string> {
  return Object.fromEntries(columns.map((column) => [column, `given."${column}"`]));
}

/**
 * Unchanged rows are neither written nor locked. The rules are in the UPDATE itself, so that
 * PostgreSQL applies them afresh to a row that a customer changed while the import waited for it.
 */
export async function merge(transaction: Transaction, plan: Merge, dryRun: boolean) {
  const { table, source, match, identity, incidental = [] } = plan;
  const revised = Object.entries({ ...plan.values, ...plan.revisions });
  const differences = revised
    .filter(([column]) => !incidental.includes(column))
    .map(([column, value]) => `stored."${column}" is distinct from (${value})`);
  const differs = [...differences, plan.alsoChangedWhen ?? 'false'].join(' or ');
  const isChanged = `(${plan.skipWhen ?? 'false'}) is not true and (${differs})`;
  const isNew = `stored.${identity} is null`;
  const pairs = `${source} given left join ${table} stored on ${match}`;

  const counts = only(
    await run<Written & Record<string, number>>(
      transaction,
      `select count(*) filter (where ${isNew})::int as created,
              count(*) filter (where not ${isNew} and ${isChanged})::int as updated
       from ${pairs}`,
    ),
  );
  if (dryRun || counts.created + counts.updated === 0) return counts;

  if (plan.locksPolicies) {
    await run(
      transaction,
      `select count(*) from (
         select from policies where id in (
           select given.policy_id from ${pairs} where ${isNew} or ${isChanged}
         ) for no key update
       ) locked`,
    );
  }
  if (counts.updated > 0) {
    const assignments = revised.map(([column, value]) => `"${column}" = ${value}`);
    await run(
      transaction,
      `update ${table} stored set ${assignments.join()}
       from ${source} given where ${match} and ${isChanged}`,
    );
  }
  if (counts.created > 0) {
    const values = { ...plan.fixed, ...plan.values };
    await run(
      transaction,
      `insert into ${table} (${listOf(Object.keys(values))})
       select ${Object.values(values).join()} from ${source} given
       where not exists (select from ${table} stored where ${match})`,
    );
  }
  await refreshStatistics(transaction, table, Object.keys(plan.fixed), counts.created);
  return counts;
}
