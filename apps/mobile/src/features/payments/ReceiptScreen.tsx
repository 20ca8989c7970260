import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { currentAccount, useAccountId } from '../../services/session';
import { Button, Outcome, QueryView, Screen } from '../../ui';
import { gateway, type PaymentReference } from './gateway';
import { readerOf } from './guest-payments';
import { PaymentResult } from './PaymentResult';
import { PendingPayment } from './PendingPayment';
import { useT } from './strings';
import { useFollowedPayment } from './use-followed-payment';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>) {
  const t = useT();
  const id = route.params.paymentId;
  const caller = readerOf(id, useAccountId());

  if ('accountId' in caller || caller.token) return <Receipt key={id} id={id} caller={caller} />;
  return (
    <Screen footer={<Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />}>
      <Outcome icon={ReceiptText} title={t('receipt.notHere')} message={t('receipt.notHereHelp')} />
    </Screen>
  );
}

function Receipt(reference: PaymentReference) {
  const t = useT();
  const navigation = useAppNavigation();
  const followed = useFollowedPayment({
    queryKey: ['payments', reference.id],
    queryFn: () => gateway.status(reference),
  });
  const payment = followed.data;

  function leave() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(currentAccount() ? 'Dashboard' : 'Home');
  }

  if (payment?.status === 'pending') {
    return (
      <PendingPayment payment={payment} reference={reference} followed={followed} onLeave={leave} />
    );
  }
  return (
    <Screen footer={<Button label={t('done')} onPress={leave} />}>
      <QueryView query={followed}>{(known) => <PaymentResult payment={known} />}</QueryView>
      {payment?.pdfUrl ? (
        <Button
          kind="secondary"
          icon={FileText}
          label={t('receipt.pdf')}
          onPress={() => navigation.navigate('ReceiptPdf', { paymentId: payment.id })}
        />
      ) : null}
    </Screen>
  );
}
