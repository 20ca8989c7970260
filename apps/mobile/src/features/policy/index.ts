export { AmountDue } from './AmountDue';
export { policyIcons, PolicyStatusBadge, usePolicyName } from './naming';
export { PolicyScreen } from './PolicyScreen';
export {
  policiesQuery,
  policyQuery,
  usePolicies,
  usePolicy,
  type Policy,
  type PolicyDetail,
} from './queries';
