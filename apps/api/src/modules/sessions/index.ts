import type { Module } from '../../module';
import { seedDemoUsers } from './demo';
import { sessionRoutes } from './routes';
import { sweepJob } from './sweep';

export { authenticatorOf, newSealedSecret, spendCode } from './authenticator';
export { hashNewPassword } from './blocklist';
export { guestTokenOf, issueBillsToken, revokeGuestTokens } from './guest-tokens';
export { callerIdentifier } from './identify';
export { hashPassword, passwordMatches } from './passwords';
export { deviceName, sessionSchema } from './schemas';
export { rememberSession, stopRemembering, startSession } from './sessions';
export { endSessions } from './sign-out';

export const sessionsModule: Module = {
  name: 'sessions',
  routes: sessionRoutes,
  jobs: [sweepJob],
  seedDemo: seedDemoUsers,
};
