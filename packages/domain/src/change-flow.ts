/** A change request goes from submitted to quoted, and ends accepted or rejected. */
import type { ProblemCode } from './problems';

export const changeStatuses = ['submitted', 'quoted', 'accepted', 'rejected'] as const;
export type ChangeStatus = (typeof changeStatuses)[number];

/** How a rejected request ended. The insurer denies; the customer declines a quote or withdraws. */
export const changeOutcomes = ['denied', 'declined', 'withdrawn', 'expired'] as const;
export type ChangeOutcome = (typeof changeOutcomes)[number];

export interface Standing {
  status: ChangeStatus;
  outcome: ChangeOutcome | null;
  /** The policy has changed since the quote, which now waits to be replaced. */
  isStale: boolean;
}

const ended = (outcome: ChangeOutcome) =>
  ({ status: 'rejected', outcome, isStale: false }) as const;

export const standingAfter = {
  quote: { status: 'quoted', outcome: null, isStale: false },
  accept: { status: 'accepted', outcome: null, isStale: false },
  reject: ended('denied'),
  decline: ended('declined'),
  withdraw: ended('withdrawn'),
  expire: ended('expired'),
} as const satisfies Record<string, Standing>;

export type ChangeStep = keyof typeof standingAfter;

export const isOpen = ({ status }: Pick<Standing, 'status'>) =>
  status === 'submitted' || status === 'quoted';

/** Whether the request has already ended by this very step, so that a repeat has nothing to do. */
export function hasEndedBy(standing: Standing, step: ChangeStep): boolean {
  const { status, outcome } = standingAfter[step];
  return !isOpen(standing) && standing.status === status && standing.outcome === outcome;
}

/** Why a step cannot be taken, or null. A new quote may replace an earlier one. */
export function stepRefusal(standing: Standing, step: ChangeStep): ProblemCode | null {
  if (standing.outcome === 'expired') return 'quote_expired';
  if (!isOpen(standing)) return 'change_closed';
  if (step === 'quote' || step === 'reject' || step === 'withdraw') return null;
  if (standing.status === 'submitted') return 'change_not_quoted';
  return standing.isStale && step !== 'decline' ? 'quote_stale' : null;
}

/** Whose move it is, or how it ended: the one word that a list shows. */
export function stageOf({ status, outcome, isStale }: Standing) {
  if (status === 'rejected') return outcome ?? 'denied';
  return isStale ? 'stale' : status;
}
export type ChangeStage = ReturnType<typeof stageOf>;
