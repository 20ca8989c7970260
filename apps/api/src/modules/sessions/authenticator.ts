/** Staff's second factor: a time-based code (RFC 6238) from an authenticator app. */
import { and, eq, lt } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../context';
import { staffProfiles } from '../../db/schema/staff';
import { giveBack, spend, type Limit } from '../../http/limits';
import { Problem } from '../../http/problem';

/** Only someone who has the password or the invitation gets as far as using these up. */
const wrongCodes: Limit = { name: 'authenticator-code', tries: 5, minutes: 15 };

type Profile = typeof staffProfiles.$inferSelect;

export function newSealedSecret({ cipher }: Context): string {
  return cipher.seal(new Secret().base32);
}

export function authenticatorOf({ cipher, insurer }: Context, profile: Profile, label?: string) {
  return new TOTP({
    issuer: insurer.name,
    label,
    secret: cipher.open(profile.authenticatorSealed),
  });
}

/** Takes this step's code or a neighbor's, for clocks that differ, and takes each only once. */
export async function spendCode(context: Context, profile: Profile, code: string) {
  const { db } = context;
  await spend(db, wrongCodes, profile.userId);

  const authenticator = authenticatorOf(context, profile);
  const timestamp = Date.now();
  const stepsOff = authenticator.validate({ token: code, timestamp, window: 1 });
  const wrong = new Problem('authenticator_code_wrong', { field: 'code' });
  if (stepsOff === null) throw wrong;

  const step = authenticator.counter({ timestamp }) + stepsOff;
  const spent = await db
    .update(staffProfiles)
    .set({ lastCodeStep: step })
    .where(and(eq(staffProfiles.userId, profile.userId), lt(staffProfiles.lastCodeStep, step)))
    .returning({ userId: staffProfiles.userId });
  if (spent.length === 0) throw wrong;
  await giveBack(db, wrongCodes, profile.userId);
}

/** For a member of staff whose password was right. Only the demo's own staff get in without. */
export async function checkSecondFactor(context: Context, userId: string, code?: string) {
  const [profile] = await context.db
    .select()
    .from(staffProfiles)
    .where(eq(staffProfiles.userId, userId));
  if (!profile) {
    if (context.settings.mode === 'demo') return;
    throw new Problem('authenticator_missing');
  }
  if (!code) throw new Problem('authenticator_code_required');
  await spendCode(context, profile, code);
}
