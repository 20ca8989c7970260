import type { FastifyRequest } from 'fastify';
import type { Database } from '../../db/engine';
import { deviceIfAny } from '../../http/caller';
import { addressOf, spend } from '../../http/limits';

/** A carrier puts a whole town behind one address, so after a hailstorm that limit must be wide. */
const triesPerHour = {
  report: { sender: 10, address: 100 },
  message: { sender: 60, address: 600 },
  photo: { sender: 100, address: 1000 },
};

/** Customers have no limit by address, and three times a guest's own. */
export async function spendTry(
  db: Database,
  request: FastifyRequest,
  kind: keyof typeof triesPerHour,
) {
  const { sender, address } = triesPerHour[kind];
  const limit = (by: string, tries: number) => ({
    name: `claim-${kind}-${by}`,
    tries,
    minutes: 60,
  });
  const { caller } = request;
  if (caller.kind === 'customer') return spend(db, limit('user', sender * 3), caller.userId);

  const device = deviceIfAny(request);
  if (device) await spend(db, limit('device', sender), device);
  return spend(db, limit('address', address), addressOf(request));
}
