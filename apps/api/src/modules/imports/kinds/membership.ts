/** What vehicles, drivers and coverages share: a policy, and for the first two a stay on it. */
import { orBlank } from '../cells/cell';
import { date } from '../cells/dates';
import type { Kind, Reference } from './kind';

export const policyReference: Reference = {
  column: 'policy_number',
  message: 'The book has no such policy. Import the policies first.',
  lines: `select line from staged
    where not exists (select from policies where policies.number_key = staged.number_key)`,
};

export const withPolicyIds = `(select staged.*, policies.id as policy_id
  from staged left join policies using (number_key))`;

export const stayColumns = { added_on: orBlank(date), removed_on: orBlank(date) };

export const stagedStay = { added_on: 'date', removed_on: 'date' };

export const checkStay: NonNullable<Kind['check']> = ({ added_on, removed_on }) =>
  added_on && removed_on && removed_on < added_on
    ? ['removed_on', 'This is before added_on.']
    : undefined;

const comesBack = 'given.added_on > stored.removed_on';

/**
 * These files have no `as_of`, so a blank `removed_on` cannot be told from a stale one. Whatever
 * was removed comes back only with a later `added_on`, and a removal made here is never moved.
 * Nor does the `added_on` of an earlier stay backdate a return that was made here.
 */
export const stayRules = {
  revisions: {
    added_on: `case when stored.added_here then greatest(given.added_on, stored.added_on)
      else coalesce(given.added_on, stored.added_on) end`,
    removed_on: `case when ${comesBack} then given.removed_on
      else coalesce(given.removed_on, stored.removed_on) end`,
    removed_here: 'false',
  },
  skipWhen: `(stored.removed_here and (${comesBack}) is not true)
    or (given.removed_on <= stored.added_on and given.added_on is distinct from stored.added_on)`,
};
