import type { Module } from '../../module';
import { seedDemoUsers } from './demo';
import { sessionRoutes } from './routes';
import { sweepJob } from './sweep';

export { issueGuestToken, revokeGuestTokens } from './guest-tokens';
export { callerIdentifier } from './identify';
export { hashPassword } from './passwords';
export { endSessions, startSession } from './sessions';

export const sessionsModule: Module = {
  name: 'sessions',
  routes: sessionRoutes,
  jobs: [sweepJob],
  seedDemo: seedDemoUsers,
};
