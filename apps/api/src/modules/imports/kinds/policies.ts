import { accountKey, numberKey, policyStatuses, policyTypes } from '@insurance/domain/policy';
import { orBlank, required } from '../cells/cell';
import { cutOff, date } from '../cells/dates';
import { money, unsignedMoney } from '../cells/numbers';
import * as cell from '../cells/text';
import type { Kind } from './kind';
import { mergePolicies } from './merge-policies';

/** What a row says of the policy as a whole, and not of one term. */
const details = {
  customer_id: 'text',
  account_key: 'text',
  holder_name: 'text',
  holder_email: 'text',
  holder_phone: 'text',
  type: 'text',
  status: 'text',
  street: 'text',
  city: 'text',
  state: 'text',
  zip: 'text',
  id_card_eligible: 'boolean',
  amount_due: 'int',
  minimum_due: 'int',
  due_date: 'date',
};

export const policies: Kind = {
  columns: {
    policy_number: required(cell.policyNumber),
    customer_id: required(cell.identifier(100)),
    holder_name: required(cell.text(200)),
    holder_email: orBlank(cell.email),
    type: required(cell.oneOf(policyTypes)),
    status: required(cell.oneOf(policyStatuses, { canceled: 'cancelled' })),
    street: required(cell.text(200)),
    city: required(cell.text(100)),
    state: required(cell.state),
    zip: required(cell.zip),
    effective_date: required(date),
    expiry_date: required(date),
    id_card_eligible: required(cell.yesOrNo),
    amount_due: required(money),
    minimum_due: required(unsignedMoney),
    due_date: orBlank(date),
    as_of: required(cutOff),
  },
  optionalColumns: {
    account_number: orBlank(cell.identifier(40)),
    holder_phone: orBlank(cell.phone),
    premium: orBlank(unsignedMoney),
  },
  isQuotable: true,

  check(row) {
    if (String(row.expiry_date) > String(row.effective_date)) return undefined;
    return ['expiry_date', 'A term must end after its effective_date.'];
  },

  derive: (row) => ({
    number_key: numberKey(String(row.policy_number)),
    account_key: row.account_number ? accountKey(String(row.account_number)) : null,
  }),

  staged: {
    number_key: 'text',
    policy_number: 'text',
    account_number: 'text',
    ...details,
    as_of: 'timestamptz',
    effective_date: 'date',
    expiry_date: 'date',
    premium: 'int',
  },
  key: ['number_key', 'effective_date'],
  agreements: [
    {
      key: ['number_key', 'effective_date'],
      on: ['expiry_date', 'premium', 'as_of'],
      subject: 'policy and term',
    },
    {
      key: ['number_key', 'as_of'],
      on: Object.keys(details).map((name) => (name === 'account_key' ? 'account_number' : name)),
      subject: 'policy and as_of',
    },
  ],
  references: [],
  merge: mergePolicies,
};
