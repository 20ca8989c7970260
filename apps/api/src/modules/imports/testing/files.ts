import { randomInt, randomUUID } from 'node:crypto';
import { stringify } from 'csv-stringify/sync';
import type { TestApi } from '../../../testing';
import { describePolicyInFull, findPolicyByNumber } from '../../policies';

export const csv = (rows: object[], options = {}) => stringify(rows, { header: true, ...options });

export function policyRow(changes = {}) {
  return {
    policy_number: `T-${randomInt(1e11)}`,
    account_number: '00123456',
    customer_id: randomUUID(),
    holder_name: 'Renée O’Hara',
    holder_email: 'renee@example.com',
    holder_phone: '860-555-0150',
    type: 'auto',
    status: 'active',
    street: '9 Mill Rd, Unit 2',
    city: 'Hartford',
    state: 'CT',
    zip: '06103',
    effective_date: '2024-01-15',
    expiry_date: '2025-01-15',
    id_card_eligible: 'true',
    premium: '1200.50',
    amount_due: '238.00',
    minimum_due: '119.00',
    due_date: '2024-03-01',
    as_of: '2024-02-02',
    ...changes,
  };
}

export const counts = (created: number, updated: number, unchanged: number) => ({
  created,
  updated,
  unchanged,
});

export function importer(api: TestApi) {
  async function send(path: string, file, options = {}) {
    const content = Array.isArray(file) ? csv(file) : file;
    const headers = { 'content-type': 'text/csv' };
    return (await api.integration.post(`/imports/${path}`, content, { headers, ...options })).body;
  }

  return {
    send,
    /** Where a refused file is at fault, as `line column`. */
    faultsIn: async (path: string, file) =>
      (await send(path, file)).errors.map(({ line, column }) => `${line} ${column}`.trim()),
    async stored(number: string) {
      const policy = await findPolicyByNumber(api.db, number);
      return policy && describePolicyInFull(api.context, policy);
    },
  };
}
