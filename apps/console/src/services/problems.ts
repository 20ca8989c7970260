import { ApiError, problemOf } from '@insurance/api-client';
import { describeProblem, isProblemCode } from '@insurance/domain/problems';
import type { z } from 'zod';

export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Reload the page.';
  return error.problem?.detail ?? 'The server did not answer. Check the connection, and try again.';
}

export function faultsOf(error: unknown): Record<string, string> {
  const faults = problemOf(error)?.errors ?? [];
  return Object.fromEntries(
    faults.flatMap(({ field, message }) => (field ? [[field, message]] : [])),
  );
}

/** A form's `validate`, from the schema that the API runs too. */
export function validateWith(schema: z.ZodType) {
  return (values: unknown): Record<string, string> => {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return Object.fromEntries(
      issues
        .toReversed()
        .map(({ path, message }) => [
          path.join('.'),
          isProblemCode(message) ? describeProblem(message, 'en') : message,
        ]),
    );
  };
}
