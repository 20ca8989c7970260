import { ApiError } from '@insurance/api-client';
import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { faultsOf } from './problems';

interface Options<Result> {
  /** Announced when it has worked. */
  done?: string;
  /** Gets the API's refusals by field. */
  form?: { setErrors(errors: Record<string, string>): void };
  onSuccess?(result: Result): void;
}

const newKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

function announce(message: string) {
  notifications.clean();
  const look = { color: 'var(--accent)', withBorder: true, withCloseButton: false };
  notifications.show({ message, role: 'status', ...look });
}

/** A button often gives way to its own result, and the browser then drops the focus. */
function catchLostFocus() {
  if (document.activeElement === document.body) {
    document.querySelector('h1')?.focus({ preventScroll: true });
  }
}

/**
 * A write, after which everything on screen is read again. `header` holds an Idempotency-Key that
 * stays the same while the same input is tried again, so a lost reply does nothing twice.
 */
export function useAction<Input = void, Result = unknown>(
  write: (input: Input, header: { 'Idempotency-Key': string }) => Promise<Result>,
  { done, form, onSuccess }: Options<Result> = {},
) {
  const queryClient = useQueryClient();
  const unanswered = useRef<{ input: string; key: string }>(undefined);

  return useMutation({
    mutationFn(input: Input) {
      const sent = JSON.stringify([input]);
      if (unanswered.current?.input !== sent) unanswered.current = { input: sent, key: newKey() };
      return write(input, { 'Idempotency-Key': unanswered.current.key });
    },
    onSuccess(result) {
      unanswered.current = undefined;
      if (done) announce(done);
      onSuccess?.(result);
    },
    onError(error) {
      if (error instanceof ApiError && !error.isTemporary) unanswered.current = undefined;
      form?.setErrors(faultsOf(error));
    },
    async onSettled() {
      await queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.isFile });
      // Queued behind the query cache's own timer, which draws the result.
      setTimeout(() => requestAnimationFrame(catchLostFocus));
    },
  });
}
