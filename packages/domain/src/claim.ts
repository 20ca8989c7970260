import type { PolicyType } from './policy';
import type { ProblemCode } from './problems';

export const claimStatuses = ['reported', 'assigned', 'inspecting', 'settled', 'closed'] as const;
export type ClaimStatus = (typeof claimStatuses)[number];

/** Why staff closed a claim before it was settled. */
export const earlyOutcomes = ['denied', 'withdrawn', 'duplicate'] as const;
/** `no_payment` is a settlement of nothing, such as a loss below the deductible. */
export const claimOutcomes = ['paid', 'no_payment', ...earlyOutcomes] as const;
export type ClaimOutcome = (typeof claimOutcomes)[number];

export const reporterRoles = ['insured', 'other'] as const;
export type ReporterRole = (typeof reporterRoles)[number];

export const lossTypes = [
  'collision',
  'animal',
  'glass',
  'water',
  'fire',
  'weather',
  'theft',
  'vandalism',
  'liability',
  'other',
] as const;
export type LossType = (typeof lossTypes)[number];

/** What the wizard offers. The API takes any, as it tells no guest what kind a policy is. */
export const lossTypesOf: Record<PolicyType, readonly LossType[]> = {
  auto: ['collision', 'animal', 'glass', 'weather', 'theft', 'vandalism', 'fire', 'other'],
  home: ['water', 'fire', 'weather', 'theft', 'vandalism', 'liability', 'other'],
  other: lossTypes,
};

export const MOST_PHOTOS = 10;
export const LARGEST_PHOTO_BYTES = 10 * 1024 * 1024;
export const LONGEST_DESCRIPTION = 5000;
export const LONGEST_MESSAGE = 4000;
export const MOST_PEOPLE = 10;

export function nextStatus(status: ClaimStatus): ClaimStatus | null {
  return claimStatuses[claimStatuses.indexOf(status) + 1] ?? null;
}

export function canCloseEarly(status: ClaimStatus): boolean {
  return status !== 'settled' && status !== 'closed';
}

/** A claim stays where it is (for a progress note), moves one step on, or closes with an outcome. */
export function moveFault(from: ClaimStatus, to: ClaimStatus, isEarly = false): ProblemCode | null {
  if (from === 'closed') return 'claim_closed';
  const isAllowed = isEarly
    ? to === 'closed' && canCloseEarly(from)
    : to === from || to === nextStatus(from);
  return isAllowed ? null : 'claim_status_order';
}

const OLDEST_LOSS_YEARS = 3;
/** A phone whose clock is this fast can still report what happened just now. */
const CLOCK_SLACK_MS = 5 * 60_000;
const LONGEST_WAIT_OFFLINE_MS = 30 * 86_400_000;

/** A loss ages only until the report is `writtenAt`, which may be days before it arrives. */
export function lossDateFault(lossAt: Date, now = new Date(), writtenAt = now): ProblemCode | null {
  if (lossAt.getTime() > now.getTime() + CLOCK_SLACK_MS) return 'loss_in_future';

  const waited = Math.max(now.getTime() - writtenAt.getTime(), 0);
  const oldest = new Date(now.getTime() - Math.min(waited, LONGEST_WAIT_OFFLINE_MS));
  oldest.setUTCFullYear(oldest.getUTCFullYear() - OLDEST_LOSS_YEARS);
  return lossAt < oldest ? 'loss_too_old' : null;
}
