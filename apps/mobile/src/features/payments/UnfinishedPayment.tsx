import { useFormat } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { useAccountId } from '../../services/session';
import { useStored } from '../../services/storage';
import { Button, Notice } from '../../ui';
import { attemptsOf } from './attempt';
import { useT } from './strings';

/** For someone who left, or lost the app, before a payment had its result. */
export function UnfinishedPayment() {
  const t = useT();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const attempt = useStored(attemptsOf(useAccountId()).current);
  if (!attempt) return null;

  const { amount, policyId } = attempt.order;
  return (
    <Notice
      quiet
      tone="warning"
      message={t('unfinished.message', { amount: format.money(amount) })}
    >
      <Button
        kind="secondary"
        label={t('seePayment')}
        onPress={() => navigate('PayBill', { policyId })}
      />
    </Notice>
  );
}
