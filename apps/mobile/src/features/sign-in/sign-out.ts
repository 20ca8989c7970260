import { anonymous } from '../../services/api';
import { knownAccount, removeAccount } from '../../services/session';
import { stored } from '../../services/storage';

/**
 * Sessions that have ended here, of which the API has not heard yet. A session's id and this
 * device's are enough to end it, so no token stays behind, and a locked session can be ended too.
 */
const unreported = stored<string[]>('unreported-sign-outs', []);

async function report(sessionId: string): Promise<boolean> {
  const reply = await anonymous.POST('/auth/sign-out', { body: { sessionId } }).catch(() => null);
  return reply?.response.ok ?? false;
}

export async function reportSignOuts(): Promise<void> {
  for (const sessionId of unreported.get()) {
    if (!(await report(sessionId))) return;
    await unreported.set(unreported.get().filter((other) => other !== sessionId));
  }
}

export async function endOnApi(sessionId: string): Promise<void> {
  // A full disk must not keep anyone signed in, so this session is reported in any case.
  await unreported.set([...unreported.get(), sessionId]).then(
    () => void reportSignOuts(),
    () => void report(sessionId),
  );
}

export async function signOut(keep: boolean): Promise<void> {
  const known = knownAccount.get();
  if (!known) return;
  await endOnApi(known.sessionId);
  await removeAccount('signed-out', keep);
}
