import { AUTHORISATION_VERSION } from '@insurance/domain/authorisation';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { autopays } from '../../db/schema/payments';
import { startApi } from '../../testing';
import { saveMethod } from '../payments/testing';
import { stopAutopaysWith } from './autopays';

const api = await startApi();

test('removing a method spares an autopay that moves to another while it waits for the lock', async () => {
  const customer = await api.customer();
  const card = await saveMethod(customer);
  const other = await saveMethod(customer, 'test_slow');
  const path = `/policies/${customer.policy.id}/autopay`;
  const terms = { plan: 'full', authorisationVersion: AUTHORISATION_VERSION };
  await customer.put(path, { ...terms, savedMethodId: card.id });

  await api.db.transaction(async (transaction) => {
    // Taking the policy's lock begins with a statement of its own.
    vi.spyOn(transaction, 'execute').mockImplementationOnce(() =>
      transaction
        .update(autopays)
        .set({ savedMethodId: other.id })
        .where(eq(autopays.savedMethodId, card.id)),
    );
    await stopAutopaysWith(api.context, transaction, card.id);
  });

  const standing = await api.db.select().from(autopays);
  expect(standing).toMatchObject([{ savedMethodId: other.id }]);
});
