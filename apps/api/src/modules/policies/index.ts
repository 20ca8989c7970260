import type { Module } from '../../module';
import { policyRoutes } from './routes';

export {
  currentDrivers,
  currentVehicles,
  describePolicy,
  describePolicyInFull,
  findPolicyByNumber,
  lockPolicy,
  ownPolicy,
  termsOf,
  type PolicyRow,
} from './policies';
export { sealLicence } from './licence';
export { policyDetailSchema, policySchema } from './schemas';

export const policiesModule: Module = { name: 'policies', routes: policyRoutes };
