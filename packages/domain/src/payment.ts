/** The life of a payment. */

export const paymentMethods = ['card', 'bank'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentSources = ['account', 'express', 'autopay'] as const;

export const paymentStatuses = ['pending', 'authorised', 'refused', 'failed'] as const;
type PaymentStatus = (typeof paymentStatuses)[number];

export const paymentOutcomes = ['cancelled', 'expired', 'returned', 'refunded'] as const;
type PaymentOutcome = (typeof paymentOutcomes)[number];

/** A status and its finer outcome as one value, so that no impossible pair can be stored. */
export const paymentStages = ['pending', 'authorised', 'refused', ...paymentOutcomes] as const;
export type PaymentStage = (typeof paymentStages)[number];

export const statusAt: Record<PaymentStage, PaymentStatus> = {
  pending: 'pending',
  authorised: 'authorised',
  refused: 'refused',
  cancelled: 'failed',
  expired: 'failed',
  returned: 'failed',
  refunded: 'authorised',
};

export function outcomeAt(stage: PaymentStage): PaymentOutcome | null {
  return paymentOutcomes.find((outcome) => outcome === stage) ?? null;
}

/** The stage of a payment that was read from the API. Every `failed` one comes with an outcome. */
export function stageOf(payment: { status: PaymentStatus; outcome: PaymentOutcome | null }) {
  const { status, outcome } = payment;
  return outcome ?? (status === 'failed' ? 'cancelled' : status);
}

/** Whether money that was taken has gone back. */
export const isReversal = (stage: PaymentStage) => stage === 'returned' || stage === 'refunded';

/** Whether money was taken at some time, so that there is a receipt. */
export function wasAuthorised(stage: PaymentStage): boolean {
  return stage === 'authorised' || isReversal(stage);
}

export const DUPLICATE_WINDOW_MS = 60_000;
/** How long the app follows a pending payment. */
export const POLLING_MS = 2 * 60_000;
export const WAIT_FOR_PAYER_MS = 15 * 60_000;
/** How long a guest can open a payment, which is longer than a bank has to return it. */
export const GUEST_RECEIPT_MS = 90 * 86_400_000;

/**
 * The stages that a payment passes through when the processor is found to be at `found`. News may
 * come twice, late or with a step missing, so what is old gives no step and a gap is filled.
 */
export function stepsTo(current: PaymentStage, found: PaymentStage): PaymentStage[] {
  if (found === current || found === 'pending') return [];
  if (current === 'pending') {
    return isReversal(found) ? ['authorised', found] : [found];
  }
  if (current !== 'authorised') return [];
  return [found === 'refunded' ? 'refunded' : 'returned'];
}

/** What reaching a stage writes in the ledger, and which way it moves the amount due. */
export function ledgerEffectOf(stage: PaymentStage) {
  if (stage === 'authorised') return { kind: 'payment', sign: -1 } as const;
  if (stage === 'returned') return { kind: 'return', sign: 1 } as const;
  return stage === 'refunded' ? ({ kind: 'refund', sign: 1 } as const) : null;
}
