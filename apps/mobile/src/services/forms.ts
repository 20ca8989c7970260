import { useMutation } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { fieldFaults, placeFieldErrors } from './errors';

/**
 * Validates a form and sends it, once at a time. What the API says of a field goes beside that
 * field, and `error` is whatever else went wrong.
 */
export function useSubmit<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  send: (values: Parsed) => Promise<unknown>,
) {
  const call = useMutation({ mutationFn: send, onError: (error) => placeFieldErrors(error, form) });

  return {
    submit() {
      if (!call.isPending) void form.handleSubmit((values) => call.mutate(values))();
    },
    busy: call.isPending,
    error: fieldFaults(call.error, form).length > 0 ? null : call.error,
    /** The values that the API accepted. */
    sent: call.isSuccess ? call.variables : undefined,
    reset: call.reset,
  };
}
