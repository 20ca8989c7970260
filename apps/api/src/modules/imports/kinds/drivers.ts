import { dateIn } from '@insurance/domain/dates';
import { numberKey } from '@insurance/domain/policy';
import { sealLicence } from '../../policies';
import { required, type Reader } from '../cells/cell';
import { date } from '../cells/dates';
import { identifier, policyNumber, state, text } from '../cells/text';
import { invalid } from '../faults';
import { asGiven, merge, type Merge } from '../sql/merge';
import { materialise } from '../sql/statements';
import type { Kind } from './kind';
import * as membership from './membership';

const dateOfBirth: Reader<string> = (cell, { timeZone, latestCutOff }) => {
  const day = date(cell);
  const now = new Date(latestCutOff);
  const isRecent = Number(day.slice(0, 4)) >= now.getUTCFullYear() - 1;
  if (isRecent && day > dateIn(timeZone, now)) throw invalid('This is in the future.');
  return day;
};

/**
 * Drivers have no id in a file. Names change, licenses are reissued and dates are corrected, so a
 * row is the stored driver with whom it shares two of the three. Each is claimed by one row at
 * most, which keeps twins with a placeholder for a license apart.
 */
const matched = `
  with given as ${membership.withPolicyIds},
  likeness as (
    select given.line, stored.id,
      (lower(stored.name) = lower(given.name))::int * 4 + (stored.dob = given.dob)::int * 3
        + (stored.licence_digest = given.licence_number)::int * 2 as score
    from given join drivers stored using (policy_id)
  ),
  candidates as (
    select *, max(score) over (partition by id) as best_for_driver from likeness where score >= 5
  ),
  best_for_row as (
    select distinct on (line) * from candidates
    where score = best_for_driver order by line, score desc, id
  ),
  claims as (select distinct on (id) * from best_for_row order by id, score desc, line)
  select given.*, claims.id as driver_id from given left join claims using (line)`;

const plan: Merge = {
  table: 'drivers',
  source: 'matched',
  match: 'stored.id = given.driver_id',
  identity: 'id',
  fixed: asGiven('policy_id'),
  values: {
    ...asGiven('name', 'dob', 'licence_sealed', 'licence_masked', 'licence_state'),
    ...asGiven('added_on', 'removed_on'),
    licence_digest: 'given.licence_number',
  },
  // Sealing gives other bytes every time.
  incidental: ['licence_sealed'],
  ...membership.stayRules,
  locksPolicies: true,
};

export const drivers: Kind = {
  columns: {
    policy_number: required(policyNumber),
    name: required(text(200)),
    dob: required(dateOfBirth),
    licence_number: required(identifier(40)),
    licence_state: required(state),
  },
  optionalColumns: membership.stayColumns,
  // A slipped separator can put a license number in any column.
  isQuotable: false,
  check: membership.checkStay,

  derive(row, cipher) {
    const licence = sealLicence(cipher, String(row.licence_number));
    return {
      number_key: numberKey(String(row.policy_number)),
      name_key: String(row.name).toLowerCase(),
      // The number itself never reaches the database: its digest is staged in its place.
      licence_number: licence.licenceDigest,
      licence_sealed: licence.licenceSealed,
      licence_masked: licence.licenceMasked,
    };
  },

  staged: {
    number_key: 'text',
    name_key: 'text',
    name: 'text',
    dob: 'date',
    licence_number: 'text',
    licence_sealed: 'text',
    licence_masked: 'text',
    licence_state: 'text',
    ...membership.stagedStay,
  },
  key: ['number_key', 'name_key', 'dob'],
  agreements: [
    {
      key: ['number_key', 'name_key', 'dob'],
      on: ['licence_number', 'licence_state', 'added_on', 'removed_on'],
      subject: 'policy and driver',
    },
  ],
  references: [membership.policyReference],

  async merge(transaction, _has, dryRun) {
    await materialise(transaction, 'matched', matched, 'driver_id, policy_id');
    return merge(transaction, plan, dryRun);
  },
};
