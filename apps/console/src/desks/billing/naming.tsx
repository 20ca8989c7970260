import type { Schemas } from '@insurance/api-client';
import { Check, CircleSlash, Clock, TriangleAlert, Undo2, X } from 'lucide-react';
import { Status } from '../../ui';

export type StaffPayment = Schemas['StaffPayment'];

export const sourceNames = { account: 'Signed in', express: 'Express Pay', autopay: 'Autopay' };

export const stuckReasons = {
  payer: {
    name: 'Waits for the payer',
    advice: 'The payer has not finished 3-D Secure. It is canceled by itself after 15 minutes.',
  },
  processor: {
    name: 'Waits for the processor',
    advice: 'The processor has given no result yet. It is asked again until it does.',
  },
  refunding: {
    name: 'Refund unfinished',
    advice: 'The processor has not confirmed the refund yet. Asking for it again is safe.',
  },
  differs: {
    name: 'Differs from the processor',
    advice:
      "The processor's record is one that the ledger cannot follow. Compare the two, put it right, then have an admin mark it reviewed.",
  },
};

const stages = {
  pending: { name: 'Pending', tone: 'warning', icon: Clock },
  authorised: { name: 'Authorized', tone: 'success', icon: Check },
  refused: { name: 'Declined', tone: 'danger', icon: X },
  failed: { name: 'Failed', tone: 'danger', icon: X },
  cancelled: { name: 'Canceled', tone: 'muted', icon: CircleSlash },
  expired: { name: 'Expired', tone: 'muted', icon: CircleSlash },
  returned: { name: 'Returned', tone: 'danger', icon: Undo2 },
  refunded: { name: 'Refunded', tone: 'info', icon: Undo2 },
} as const;

export function PaymentStatus({ status, outcome, stuckReason }: StaffPayment) {
  const { name, ...look } = stages[outcome ?? status];
  return (
    <>
      <Status {...look}>{name}</Status>
      {stuckReason && (
        <Status tone="danger" icon={TriangleAlert}>
          {stuckReasons[stuckReason].name}
        </Status>
      )}
    </>
  );
}
