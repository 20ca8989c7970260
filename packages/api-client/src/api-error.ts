import type { components } from './schema.generated';

export type ProblemDocument = components['schemas']['Problem'];

/**
 * Why a call failed. Only `refused` is the API's own word. After `timeout` or `unreachable` nobody
 * knows whether a write arrived, so it must be sent again under the same idempotency key.
 */
type Failure = 'refused' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly failure: Failure;
  readonly problem: ProblemDocument | undefined;

  constructor(failure: Failure, problem?: ProblemDocument) {
    super(problem?.detail ?? failure);
    this.failure = failure;
    this.problem = problem;
  }

  /** Whether the very same request may succeed later. */
  get isTemporary(): boolean {
    if (!this.problem) return true;
    return this.problem.status >= 500 || this.problem.status === 429;
  }
}

/** What the API said against a call. Undefined where it did not answer, and for any other error. */
export function problemOf(error: unknown): ProblemDocument | undefined {
  return error instanceof ApiError ? error.problem : undefined;
}
