import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { randomId } from '../platform/random';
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

/** Keeps what is typed on the device, so that it outlives the screen and the app. */
export function useDraft<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  draft: { set(values: NoInfer<Typed>): Promise<void> },
): void {
  useEffect(() => {
    // A full disk must not stop the typing. The user hears of it on submitting.
    const { unsubscribe } = form.watch(
      () => void draft.set({ ...form.getValues() }).catch(() => {}),
    );
    return unsubscribe;
  }, [form, draft]);
}

/** Gives the same key for as long as the same body is tried again, since its reply may have been lost. */
export function useIdempotencyHeader() {
  const last = useRef<{ json: string; key: string }>(undefined);
  return (body: object) => {
    const json = JSON.stringify(body);
    if (last.current?.json !== json) last.current = { json, key: randomId() };
    return { 'Idempotency-Key': last.current.key };
  };
}
