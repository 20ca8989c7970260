import type { PolicyStatus, PolicyType } from '@insurance/domain/policy';
import Car from 'lucide-react-native/icons/car';
import House from 'lucide-react-native/icons/house';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { Badge, type Glyph, type Tone } from '../../ui';
import { useT } from './strings';

export const policyIcons: Record<PolicyType, Glyph> = { auto: Car, home: House, other: Umbrella };

export function usePolicyName() {
  const t = useT();
  return ({ type }: { type: PolicyType }) => t(`types.${type}`);
}

const TONES: Record<PolicyStatus, Tone> = {
  active: 'success',
  lapsed: 'warning',
  cancelled: 'danger',
};

export function PolicyStatusBadge({ status }: { status: PolicyStatus }) {
  const t = useT();
  return <Badge tone={TONES[status]} label={t(`statuses.${status}`)} />;
}
