import { problemOf } from '@insurance/api-client';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeError, problemCodeOf } from './describe';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** What the API found wrong with fields that this form has. */
export function fieldFaults<Values extends FieldValues>(error: unknown, form: Form<Values>) {
  const faults = problemOf(error)?.errors ?? [];
  return faults
    .map(({ field, code }) => ({ field: field as Path<Values>, code }))
    .filter(({ field }) => field && form.getValues(field) !== undefined);
}

/** Puts each beside its field and focuses the first. False if the error is about something else. */
export function placeFieldErrors<Values extends FieldValues>(error: unknown, form: Form<Values>) {
  const faults = fieldFaults(error, form);
  faults.forEach(({ field, code }, index) => {
    // The problem itself may carry values that its wording needs.
    const message = code === problemCodeOf(error) ? describeError(error) : code;
    form.setError(field, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  return faults.length > 0;
}
