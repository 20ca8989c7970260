import { useFormat } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { useStored } from '../../services/storage';
import { Button, List, Row, Section } from '../../ui';
import { guestPayments } from './guest-payments';
import { PaymentBadge } from './PaymentBadge';
import { useT } from './strings';

/** How a guest finds a receipt again. */
export function RecentPayments() {
  const t = useT();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const payments = useStored(guestPayments);
  if (payments.length === 0) return null;

  return (
    <Section
      title={t('lookup.recent')}
      action={
        <Button
          compact
          kind="plain"
          label={t('lookup.forget')}
          onPress={() => void guestPayments.clear()}
        />
      }
    >
      <List>
        {payments.map((payment) => (
          <Row
            key={payment.id}
            title={format.money(payment.amount)}
            detail={`${payment.policyNumber} · ${format.instant(payment.createdAt)}`}
            badge={<PaymentBadge payment={payment} />}
            onPress={() => navigate('Receipt', { paymentId: payment.id })}
          />
        ))}
      </List>
    </Section>
  );
}
