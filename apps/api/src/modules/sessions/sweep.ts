import { REMEMBERED_MS } from '@insurance/domain/session';
import { lt } from 'drizzle-orm';
import { guestTokens, sessions } from '../../db/schema/users';
import { forgetOldLimits } from '../../http/limits';
import type { Job } from '../../module';
import { endSessions } from './sign-out';

export const sweepJob: Job = {
  name: 'sweep-sessions',
  everySeconds: 3600,
  async run({ db }) {
    // An expired session stays a while, so that a sign-out made offline still finds its device.
    await endSessions(db, lt(sessions.lastActiveAt, new Date(Date.now() - REMEMBERED_MS)));
    await db.delete(guestTokens).where(lt(guestTokens.expiresAt, new Date()));
    await forgetOldLimits(db);
  },
};
