import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../services/navigation';
import { List, Row, space } from '../../ui';
import {
  AmountDue,
  policyIcons,
  policyQuery,
  PolicyStatusBadge,
  usePolicyName,
  type Policy,
} from '../policy';

/** Long enough that coming back to the dashboard does not fetch every policy again. */
const PREFETCH_LASTS_MS = 10 * 60_000;

export function PolicyCard({ policy }: { policy: Policy }) {
  const navigation = useAppNavigation();
  const client = useQueryClient();
  const nameOf = usePolicyName();

  // So that the policy opens at once, and offline, though it has never been opened.
  useEffect(() => {
    void client.prefetchQuery({ ...policyQuery(policy.id), staleTime: PREFETCH_LASTS_MS });
  }, [client, policy.id]);

  return (
    <List>
      <Row
        icon={policyIcons[policy.type]}
        title={nameOf(policy)}
        detail={policy.number}
        badge={<PolicyStatusBadge status={policy.status} />}
        onPress={() => navigation.navigate('Policy', { policyId: policy.id })}
      />
      <View style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
        <AmountDue policy={policy} />
      </View>
    </List>
  );
}
