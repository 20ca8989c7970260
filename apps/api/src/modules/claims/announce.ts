/** How the insurer's systems and the customer learn of a change to a claim. */
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { publish } from '../feed';
import { pushToReporter } from '../notices';
import { matchedPolicy, type ClaimRow } from './claims';
import { describeClaim } from './describe';
import { claimSchema } from './schemas';

type Happening = 'reported' | 'updated' | 'linked' | 'joined' | 'message_added' | 'photo_added';

export async function publishClaim(
  transaction: Transaction,
  happening: Happening,
  claim: ClaimRow,
  particulars: Record<string, unknown> = {},
) {
  const policy = await matchedPolicy(transaction, claim);
  await publish(transaction, `claim.${happening}`, {
    ...claimSchema.parse(describeClaim(claim)),
    policyNumber: policy?.number ?? claim.policyNumber,
    matched: policy !== undefined,
    customerId: claim.customerId,
    ...particulars,
  });
}

const titles = {
  status: { en: 'There is an update on your claim', es: 'Hay novedades sobre su reclamo' },
  message: { en: 'New message about your claim', es: 'Nuevo mensaje sobre su reclamo' },
};

/** Goes to whoever reported it. A policy that merely matched hears nothing. */
export async function notifyReporter(
  context: Context,
  transaction: Transaction,
  claim: ClaimRow,
  type: keyof typeof titles,
) {
  const data = { claimId: claim.id, type };
  await pushToReporter(context, transaction, claim, { title: titles[type], data });
}
