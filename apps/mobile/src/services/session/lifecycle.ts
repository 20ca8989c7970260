/** An account's arrival on the device and its departure, in which features take part. */
import { emptyVault } from '../../platform/token-vault';
import { forgetValuesOf, stored } from '../storage';
import { noteTouch } from './activity';
import {
  knownAccount,
  lock,
  setTokens,
  type Account,
  type KnownAccount,
  type Tokens,
} from './state';

/** `replaced`: someone else signed in while the account was locked. */
type Departure = 'signed-out' | 'replaced' | 'deleted';

interface SignOutStep {
  /** What would be lost, in words, or null. */
  warning?(accountId: string): Promise<string | null>;
  /** The label of a choice to leave something on the device, or null. */
  offerToKeep?(accountId: string): Promise<string | null>;
  wipe?(accountId: string, how: { reason: Departure; keep: boolean }): Promise<unknown>;
}

export interface SignOutNotices {
  warnings: string[];
  offers: string[];
}

const signInSteps = new Set<(account: Account) => unknown>();
const signOutSteps = new Set<SignOutStep>();

/** Runs at every sign-in and unlock. */
export function onSignIn(step: (account: Account) => unknown): void {
  signInSteps.add(step);
}

export function onSignOut(step: SignOutStep): void {
  signOutSteps.add(step);
}

/** One step's failure, such as a database that another tab holds, must not stop the others. */
async function runAll<Step, Result>(steps: Set<Step>, run: (step: Step) => Result) {
  const results = await Promise.allSettled([...steps].map(async (step) => run(step)));
  return results.flatMap((result) =>
    result.status === 'fulfilled' && result.value ? [result.value] : [],
  );
}

export async function signOutNotices(accountId: string): Promise<SignOutNotices> {
  return {
    warnings: await runAll(signOutSteps, (step) => step.warning?.(accountId)),
    offers: await runAll(signOutSteps, (step) => step.offerToKeep?.(accountId)),
  };
}

/** On disk until done, so that neither a crash nor a tab without the database leaves data behind. */
const unfinished = stored<{ accountId: string; reason: Departure; keep: boolean }[]>(
  'departures',
  [],
);

const strikeOff = (accountId: string) =>
  unfinished.set(unfinished.get().filter((departure) => departure.accountId !== accountId));

async function wipeDeparted() {
  for (const { accountId, ...how } of unfinished.get()) {
    const steps = [...signOutSteps].map(async (step) => step.wipe?.(accountId, how));
    const results = await Promise.allSettled(steps);
    await forgetValuesOf(accountId);
    if (results.every(({ status }) => status === 'fulfilled')) await strikeOff(accountId);
  }
}

let wiping = Promise.resolve();

export function finishDepartures(): Promise<void> {
  wiping = wiping.then(wipeDeparted, wipeDeparted);
  return wiping;
}

async function beginDeparture(accountId: string, reason: Departure, keep: boolean) {
  await unfinished.set([...unfinished.get(), { accountId, reason, keep }]);
  await emptyVault();
}

/** Takes the known account and its data off the device. */
export async function removeAccount(reason: Departure, keep = false): Promise<void> {
  const accountId = knownAccount.get()?.account.id;
  if (!accountId) return;
  await Promise.all([beginDeparture(accountId, reason, keep), knownAccount.clear()]);
  await finishDepartures();
}

export async function openSession(known: KnownAccount, tokens: Tokens): Promise<void> {
  const formerId = knownAccount.get()?.account.id;
  if (formerId && formerId !== known.account.id) {
    lock();
    await beginDeparture(formerId, 'replaced', false);
  }
  await finishDepartures();
  await strikeOff(known.account.id);

  noteTouch();
  const remembered = knownAccount.set(known);
  setTokens(known.account, tokens);
  await remembered;
  void runAll(signInSteps, (step) => step(known.account));
}
