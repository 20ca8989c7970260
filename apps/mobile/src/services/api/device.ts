import { randomId } from '../../platform/random';
import { stored } from '../storage';

const saved = stored<string | null>('device-id', null);

/** A secret of this installation, which owns a guest's idempotency keys and lockouts. */
export function deviceId(): string {
  const id = saved.get() ?? randomId();
  if (id !== saved.get()) void saved.set(id);
  return id;
}
