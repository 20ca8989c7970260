import type { Translated } from '@insurance/domain/language';
import { canBe, type ServiceStep } from '@insurance/domain/service';
import { isPlausibleArrival, type DispatchOrder } from '@insurance/domain/service-request';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { serviceRequests } from '../../db/schema/service-requests';
import type { Caller } from '../../http/caller';
import { found, Problem } from '../../http/problem';
import { audit } from '../audit';
import { pushToReporter } from '../notices';
import { publishRequest, type RequestRow } from './requests';

const news: Record<ServiceStep, Translated> = {
  dispatched: {
    en: 'Your request has an arrival time',
    es: 'Su solicitud ya tiene hora de llegada',
  },
  completed: { en: 'Your request is done', es: 'Su solicitud se completó' },
  cancelled: { en: 'Your request was canceled', es: 'Su solicitud se canceló' },
};

export function dispatch(context: Context, caller: Caller, id: string, order: DispatchOrder) {
  const arrivalAt = new Date(order.arrivalAt);
  if (!isPlausibleArrival(arrivalAt)) {
    throw new Problem('arrival_implausible', { field: 'arrivalAt' });
  }
  const { provider, providerPhone = null } = order;
  const changes = { status: 'dispatched', provider, providerPhone, arrivalAt } as const;
  return advance(context, caller, id, 'dispatched', { ...changes, dispatchedAt: new Date() });
}

export function complete(context: Context, caller: Caller, id: string) {
  const changes = { status: 'done', outcome: 'completed', doneAt: new Date() } as const;
  return advance(context, caller, id, 'completed', changes);
}

export function cancel(context: Context, caller: Caller, id: string, cancelReason?: string) {
  const changes = { status: 'done', outcome: 'cancelled', doneAt: new Date() } as const;
  return advance(context, caller, id, 'cancelled', { ...changes, cancelReason });
}

function advance(
  context: Context,
  caller: Caller,
  id: string,
  step: ServiceStep,
  changes: Partial<Omit<RequestRow, 'number'>>,
) {
  const isThisOne = eq(serviceRequests.id, id);
  return context.db.transaction(async (transaction) => {
    const [locked] = await transaction
      .select()
      .from(serviceRequests)
      .where(isThisOne)
      .for('update');
    const request = found(locked);
    const { status, outcome } = request;
    // The reply to the first try may have been lost.
    if (outcome === step) return;
    if (!canBe(step, status)) {
      throw new Problem(status === 'done' ? 'service_ended' : 'service_not_dispatched');
    }
    await transaction.update(serviceRequests).set(changes).where(isThisOne);
    await publishRequest(transaction, id, step);
    if (caller.kind === 'customer' || caller.kind === 'guest') return;

    await audit(transaction, caller, `service_request.${step}`, id);
    const data = { type: 'service_request', requestId: id };
    await pushToReporter(context, transaction, request, { title: news[step], data });
  });
}
