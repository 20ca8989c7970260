import { unwrap } from '@insurance/api-client';
import { AUTHORISATION_VERSION } from '@insurance/domain/authorisation';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { randomId } from '../../platform/random';
import { stripe } from '../../platform/stripe';
import { api } from '../../services/api';
import { WordedError } from '../../services/errors';
import type { NewMethod } from './new-method';
import { methodsQuery } from './queries';
import { useT } from './strings';
import { useAuthentication } from './use-authentication';

type Wanted = NewMethod & { name: string };

/** Saves what `collect` gives. After a lost reply it repeats the request, and so saves no twin. */
export function useAddMethod(collect: () => Promise<Wanted | null>) {
  const t = useT();
  const client = useQueryClient();
  const authenticate = useAuthentication();
  const unanswered = useRef<{ key: string; wanted: Wanted }>(null);

  async function send(wanted: Wanted) {
    const earlier = unanswered.current;
    const isRepeat =
      earlier?.wanted.last4 === wanted.last4 && earlier.wanted.method === wanted.method;
    const request = isRepeat ? earlier : { key: randomId(), wanted };
    const { method, token: paymentToken, name } = request.wanted;

    unanswered.current = request;
    const reply = await api.POST('/payment-methods', {
      params: { header: { 'Idempotency-Key': request.key } },
      body: {
        method,
        paymentToken,
        name,
        authorisationVersion: AUTHORISATION_VERSION,
        returnUrl: stripe.returnUrl,
      },
    });
    if (reply.response.status < 500) unanswered.current = null;
    return unwrap(reply);
  }

  return useMutation({
    async mutationFn() {
      const wanted = await collect();
      if (!wanted) return null;

      let saved = await send(wanted);
      if (saved.status === 'pending') {
        if (saved.clientSecret) await authenticate(saved.clientSecret, 'setup');
        const params = { path: { id: saved.id } };
        saved = await unwrap(api.GET('/payment-methods/{id}', { params }));
      }
      if (saved.status === 'ready' || saved.status === 'verifying') return saved;
      throw new WordedError(`${t('notSaved')} ${saved.refusalReason ?? t('notConfirmed')}`);
    },
    onSettled: () => client.invalidateQueries(methodsQuery),
  });
}
