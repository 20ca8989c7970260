import { stageOf, type PaymentStage } from '@insurance/domain/payment';
import { Badge, type Tone } from '../../ui';
import type { Payment } from './gateway';
import { useT } from './strings';

const TONES: Record<PaymentStage, Tone> = {
  pending: 'warning',
  authorised: 'success',
  refused: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
  returned: 'danger',
  refunded: 'info',
};

export function PaymentBadge({ payment }: { payment: Payment }) {
  const t = useT();
  const stage = stageOf(payment);
  return <Badge tone={TONES[stage]} label={t(`stages.${stage}`)} />;
}
