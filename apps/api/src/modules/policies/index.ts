import type { Module } from '../../module';
import { policyRoutes } from './routes';

export {
  describePolicy,
  describePolicyInFull,
  findPolicyByNumber,
  isOnPolicy,
  lockPolicy,
  ownPolicy,
  termsOf,
  type PolicyRow,
} from './policies';
export { sealLicence } from './licence';
export { policyDetailSchema, policySchema } from './schemas';

export const policiesModule: Module = { name: 'policies', routes: policyRoutes };
