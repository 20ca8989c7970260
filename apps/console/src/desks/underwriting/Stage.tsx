import { stageOf, type ChangeStage } from '@insurance/domain/change-flow';
import { Check, CircleSlash, Clock, RefreshCw, Tag, X, type LucideIcon } from 'lucide-react';
import type { Schemas } from '../../services';
import { Status, type Tone } from '../../ui';

export type ChangeRequest = Schemas['ChangeRequest'];

const stages: Record<ChangeStage, [string, Tone, LucideIcon]> = {
  submitted: ['Needs a quote', 'warning', Clock],
  stale: ['Needs a new quote', 'warning', RefreshCw],
  quoted: ['Quoted', 'info', Tag],
  accepted: ['Accepted', 'success', Check],
  denied: ['Rejected', 'danger', X],
  declined: ['Declined', 'muted', CircleSlash],
  withdrawn: ['Withdrawn', 'muted', CircleSlash],
  expired: ['Expired', 'muted', CircleSlash],
};

export function Stage({ request }: { request: ChangeRequest }) {
  const [name, tone, icon] = stages[stageOf(request)];
  return (
    <Status tone={tone} icon={icon}>
      {name}
    </Status>
  );
}
