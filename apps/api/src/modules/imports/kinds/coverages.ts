import { numberKey } from '@insurance/domain/policy';
import { orBlank, required } from '../cells/cell';
import { unsignedMoney } from '../cells/numbers';
import { policyNumber, text, vin } from '../cells/text';
import { asGiven, merge, type Merge } from '../sql/merge';
import type { Kind } from './kind';
import { policyReference, withPolicyIds } from './membership';

const plan: Merge = {
  table: 'coverages',
  source: withPolicyIds,
  match: `stored.policy_id = given.policy_id and stored.vin = given.vin
    and lower(stored.name) = lower(given.name)`,
  identity: 'policy_id',
  fixed: asGiven('policy_id', 'vin'),
  values: asGiven('name', 'limit', 'deductible'),
  locksPolicies: true,
};

export const coverages: Kind = {
  columns: {
    policy_number: required(policyNumber),
    name: required(text(200)),
    limit: required(text(200)),
    deductible: orBlank(unsignedMoney),
  },
  optionalColumns: { vin: orBlank(vin) },
  isQuotable: true,

  derive: (row) => ({
    number_key: numberKey(String(row.policy_number)),
    name_key: String(row.name).toLowerCase(),
    vin: row.vin ?? '',
  }),

  staged: {
    number_key: 'text',
    name_key: 'text',
    name: 'text',
    vin: 'text',
    limit: 'text',
    deductible: 'int',
  },
  key: ['number_key', 'name_key', 'vin'],
  agreements: [
    {
      key: ['number_key', 'name_key', 'vin'],
      on: ['limit', 'deductible'],
      subject: 'policy and coverage',
    },
  ],
  references: [
    policyReference,
    {
      column: 'vin',
      message: 'The policy has no vehicle with this VIN. Import the vehicles first.',
      lines: `select line from staged join policies using (number_key)
        where staged.vin <> '' and not exists (
          select from vehicles where policy_id = policies.id and vehicles.vin = staged.vin)`,
    },
  ],
  merge: (transaction, _has, dryRun) => merge(transaction, plan, dryRun),
};
