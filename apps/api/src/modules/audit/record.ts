import type { Database } from '../../db/engine';
import { auditEntries } from '../../db/schema/audit';
import type { Caller } from '../../http/caller';

/** `command line` is whoever runs a command on the server. */
type Actor = Caller | { userId: string; name: string } | { kind: 'command line' };

type Detail = (typeof auditEntries.$inferInsert)['detail'];

/** Notes what staff or the insurer's systems did, such as `claim.assigned`, in the same transaction. */
export async function audit(
  db: Database,
  actor: Actor,
  action: string,
  subjectId: string,
  detail: Detail = {},
) {
  const who =
    'userId' in actor
      ? { actorId: actor.userId, actorName: actor.name }
      : { actorName: actor.kind };
  await db.insert(auditEntries).values({ ...who, action, subjectId, detail });
}
