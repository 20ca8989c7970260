import { randomUUID } from 'node:crypto';
import { newMethod } from './methods';

const newId = (prefix: string) => `${prefix}_${randomUUID().replaceAll('-', '')}`;

/** Thrown by a handler to answer with one of Stripe's errors. */
export class Rejection {
  constructor(
    readonly status: number,
    readonly error: object,
  ) {}
}

export const invalid = (code?: string) =>
  new Rejection(code === 'resource_missing' ? 404 : 400, { type: 'invalid_request_error', code });

export const cardError = (error: object) => new Rejection(402, { type: 'card_error', ...error });

/** What a Stripe account holds. */
export function newAccount() {
  const objects = new Map<string, Record<string, unknown>>();
  const byKind = new Map<string, Record<string, unknown>[]>();
  const events: object[] = [];

  function find(id = '') {
    const object = objects.get(id) ?? newMethod(id);
    if (!object) throw invalid('resource_missing');
    objects.set(id, object);
    return object;
  }

  function add(prefix: string, object: string, fields: object) {
    const id = newId(prefix);
    objects.set(id, { id, object, created: Math.floor(Date.now() / 1000), ...fields });
    if (!byKind.has(object)) byKind.set(object, []);
    byKind.get(object).push(find(id));
    return find(id);
  }

  return {
    find,
    add,
    events,
    all: (kind: string) => byKind.get(kind) ?? [],

    emit(type: string, object: object) {
      events.push({
        id: newId('evt'),
        object: 'event',
        type,
        data: { object: structuredClone(object) },
      });
    },

    /** What payment and setup intents have in common. */
    addIntent(prefix: string, kind: string, params) {
      const type = params['allowed_payment_method_types[0]'];
      const method = params.payment_method && find(params.payment_method);
      if (params.customer) find(params.customer);
      if (
        method &&
        (method.type !== type || (method.customer && method.customer !== params.customer))
      ) {
        throw invalid();
      }
      const intent = add(prefix, kind, {
        status: method ? 'requires_confirmation' : 'requires_payment_method',
        payment_method: method?.id ?? null,
        payment_method_types: [type],
        customer: params.customer ?? null,
        next_action: null,
      });
      return Object.assign(intent, { client_secret: `${intent.id}_${newId('secret')}` });
    },
  };
}

export type Account = ReturnType<typeof newAccount>;

export function hasOnlineMandate(params): boolean {
  const field = (name: string) => params[`mandate_data[customer_acceptance]${name}`];
  return (
    field('[type]') === 'online' &&
    !!field('[online][ip_address]') &&
    !!field('[online][user_agent]')
  );
}
