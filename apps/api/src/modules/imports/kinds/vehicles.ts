import { numberKey } from '@insurance/domain/policy';
import { parseVin } from '@insurance/domain/vin';
import { required } from '../cells/cell';
import { modelYear } from '../cells/numbers';
import { policyNumber, text, vin } from '../cells/text';
import { asGiven, merge, type Merge } from '../sql/merge';
import type { Kind } from './kind';
import * as membership from './membership';

const FIRST_YEAR_OF_STANDARD_VINS = 1981;

const plan: Merge = {
  table: 'vehicles',
  source: membership.withPolicyIds,
  match: 'stored.policy_id = given.policy_id and stored.vin = given.vin',
  identity: 'id',
  fixed: asGiven('policy_id', 'vin'),
  values: asGiven('year', 'make', 'model', 'added_on', 'removed_on'),
  ...membership.stayRules,
  locksPolicies: true,
};

export const vehicles: Kind = {
  columns: {
    policy_number: required(policyNumber),
    vin: required(vin),
    year: required(modelYear),
    make: required(text(60)),
    model: required(text(100)),
  },
  optionalColumns: membership.stayColumns,
  isQuotable: true,

  check(row) {
    if (parseVin(String(row.vin)) || Number(row.year) < FIRST_YEAR_OF_STANDARD_VINS) {
      return membership.checkStay(row);
    }
    return ['vin', 'From 1981 on, a VIN has 17 characters and no I, O or Q.'];
  },

  derive: (row) => ({ number_key: numberKey(String(row.policy_number)) }),
  staged: {
    number_key: 'text',
    vin: 'text',
    year: 'int',
    make: 'text',
    model: 'text',
    ...membership.stagedStay,
  },
  key: ['number_key', 'vin'],
  agreements: [
    {
      key: ['number_key', 'vin'],
      on: ['year', 'make', 'model', 'added_on', 'removed_on'],
      subject: 'policy and VIN',
    },
  ],
  references: [membership.policyReference],
  merge: (transaction, _has, dryRun) => merge(transaction, plan, dryRun),
};
