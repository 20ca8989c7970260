import { expect } from 'vitest';
import type { TestApi } from '../../../testing';

export const report = (changes = {}) => ({
  policyNumber: 'NO-SUCH-POLICY',
  lossAt: new Date(Date.now() - 3_600_000).toISOString(),
  locationText: 'Elm St, Hartford',
  description: 'Hit from behind.',
  injuries: false,
  ...changes,
});

export const guestReport = (changes = {}) =>
  report({ reporterName: 'Test Reporter', reporterPhone: '(860) 555-0123', ...changes });

/** A claim from a new device, and that device with the claim's token. */
export async function guestClaim(api: TestApi, changes = {}, device = api.visitor()) {
  const { status, body: claim } = await device.post('/claims', guestReport(changes));
  expect(status).toBe(201);
  return { claim, guest: device.withToken(claim.token), path: `/claims/${claim.id}` };
}
