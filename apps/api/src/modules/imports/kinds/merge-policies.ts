import { randomInt } from 'node:crypto';
import type { Transaction } from '../../../db/engine';
import { asGiven, merge, type Merge } from '../sql/merge';
import { materialise, refreshStatistics, run } from '../sql/statements';
import type { Has, Written } from './kind';

const ADDRESS = ['street', 'city', 'state', 'zip'];

const unlessChangedHere = (column: string) =>
  `case when stored.address_changed_at >= given.as_of then stored.${column} else given.${column} end`;

/** A spreadsheet drops an account number's leading zeros, which is no reason to lose ours. */
const fullerAccountNumber = `case
  when stored.account_key = given.account_key and stored.account_number ~ '^0'
    and given.account_number !~ '^0' then stored.account_number
  else given.account_number end`;

/**
 * Random ids but for their first digits, which rise with the file's lines. Wholly random ones land
 * all over each index that holds them, and that costs more for every row as the book grows.
 */
function risingId() {
  const start = `lpad(to_hex(${randomInt(2 ** 30)} + given.line), 8, '0')`;
  return `overlay(gen_random_uuid()::text placing ${start} from 1)::uuid`;
}

function policyPlan(has: Has): Merge {
  const hasAccount = has('account_number');
  return {
    table: 'policies',
    source: `(select staged.*, renewed.number_key is not null as has_new_term from staged
      left join (select distinct number_key from new_terms where is_renewal) renewed
        using (number_key))`,
    match: 'stored.number_key = given.number_key',
    identity: 'id',
    fixed: { id: risingId(), ...asGiven('number_key') },
    values: {
      number: 'given.policy_number',
      billed_due: 'given.amount_due',
      billed_minimum: 'given.minimum_due',
      ...asGiven('customer_id', 'holder_name', 'holder_email', 'type', 'status', ...ADDRESS),
      ...asGiven('id_card_eligible', 'due_date', 'as_of'),
      ...(hasAccount && asGiven('account_number', 'account_key')),
      ...(has('holder_phone') && asGiven('holder_phone')),
    },
    revisions: {
      ...Object.fromEntries(ADDRESS.map((column) => [column, unlessChangedHere(column)])),
      ...(hasAccount && { account_number: fullerAccountNumber }),
    },
    skipWhen: 'given.as_of < stored.as_of',
    alsoChangedWhen: 'given.has_new_term',
  };
}

/** Each row is one term of a policy. The row with the latest `as_of` speaks for the policy. */
export async function mergePolicies(
  transaction: Transaction,
  has: Has,
  dryRun: boolean,
): Promise<Written> {
  const premium = has('premium') ? 'given.premium' : 'term.premium';
  const newTerms = `
    select given.number_key, given.effective_date, given.expiry_date, ${premium},
      policy.id is not null as is_renewal
    from staged given
    left join policies policy using (number_key)
    left join terms term on term.policy_id = policy.id and term.effective = given.effective_date
    where (policy.id is null or given.as_of >= policy.as_of)
      and (term.expires, term.premium) is distinct from (given.expiry_date, ${premium})`;
  await materialise(transaction, 'new_terms', newTerms, 'number_key, is_renewal');

  await run(
    transaction,
    `delete from staged using (
       select line, row_number() over (partition by number_key order by as_of desc, line) as rank
       from repeated
     ) twin where twin.line = staged.line and twin.rank > 1`,
  );
  const written = await merge(transaction, policyPlan(has), dryRun);
  if (dryRun) return written;

  // Last, because a term is written only under its policy's lock, which the merge has taken.
  await run(
    transaction,
    `insert into terms (policy_id, effective, expires, premium)
     select policies.id, effective_date, expiry_date, premium
     from new_terms join policies using (number_key)
     on conflict (policy_id, effective)
       do update set expires = excluded.expires, premium = excluded.premium`,
  );
  await refreshStatistics(transaction, 'terms', ['policy_id'], written.created);
  return written;
}
