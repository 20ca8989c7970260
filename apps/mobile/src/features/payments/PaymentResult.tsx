import { stageOf } from '@insurance/domain/payment';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo from 'lucide-react-native/icons/undo-2';
import { Outcome, Text } from '../../ui';
import type { Payment } from './gateway';
import { Slip } from './Slip';
import { useT } from './strings';

const MARKS = {
  authorised: { icon: CircleCheck, tone: 'success' },
  refused: { icon: CircleX, tone: 'danger' },
  cancelled: { icon: CircleX, tone: 'neutral' },
  expired: { icon: CircleX, tone: 'neutral' },
  returned: { icon: Undo, tone: 'danger' },
  refunded: { icon: Undo, tone: 'neutral' },
} as const;

/** How a payment ended, over its slip. */
export function PaymentResult({ payment }: { payment: Payment }) {
  const t = useT();
  const stage = stageOf(payment);
  if (stage === 'pending') return null;
  const message = [payment.refusalReason, t(`results.${stage}.message`)].filter(Boolean).join(' ');

  return (
    <>
      <Outcome {...MARKS[stage]} title={t(`results.${stage}.title`)} message={message} />
      <Slip payment={payment} />
      {stage === 'authorised' && payment.method === 'bank' && (
        <Text variant="caption" color="inkMuted">
          {t('bankTakesDays')}
        </Text>
      )}
    </>
  );
}
