import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../services/session';
import { policiesQuery, policyQuery } from '../policy';

/** What the account knows of a policy. A guest, or a device that never fetched it, knows nothing. */
export function useChosenPolicy(policyNumber: string) {
  const enabled = useAccount() !== null;
  const policies = useQuery({ ...policiesQuery, enabled });
  const policy = policies.data?.find(({ number }) => number === policyNumber);
  const detail = useQuery({ ...policyQuery(policy?.id ?? ''), enabled: policy !== undefined });
  return { policies, policy, detail: detail.data };
}
