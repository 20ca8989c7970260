import { sql } from 'drizzle-orm';

const listed = (table: string, columns: string, condition = 'true') =>
  `(select string_agg(row(${columns})::text, '' order by row(${columns})::text)
    from ${table} part where part.policy_id = policies.id and ${condition})`;

/**
 * A hash of all that a price rests on, to select from `policies`. Comparing it finds a stale quote
 * whoever changed the policy, while a payment or a repeated import leaves it as it was.
 */
export const basisOfPolicy = sql<string>`encode(sha256(convert_to(row(
  policies.status, policies.street, policies.city, policies.state, policies.zip,
  ${sql.raw(listed('terms', 'effective, expires, premium'))},
  ${sql.raw(listed('vehicles', 'vin, year, make, model, added_on, removed_on'))},
  ${sql.raw(listed('drivers', 'name, dob, licence_digest, licence_state, added_on, removed_on'))},
  ${sql.raw(listed('coverages', 'name, vin, "limit", deductible'))},
  ${sql.raw(listed('change_requests', 'part.id', 'part.move_pending'))}
)::text, 'UTF8')), 'base64')`;
