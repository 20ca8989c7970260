import { useQuery } from '@tanstack/react-query';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useState } from 'react';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { useAccount } from '../../services/session';
import { ErrorNotice, ErrorState, List, Loading, Outcome, QueryView, Row, Screen } from '../../ui';
import { useSavedMethods } from '../payment-methods';
import { usePolicies, type Policy } from '../policy';
import { BillPicker, isPayable } from './BillPicker';
import { BillView } from './BillView';
import { Paying } from './Paying';
import { billQuery } from './queries';
import { useT } from './strings';
import { usePaymentFlow, type PaymentFlow } from './use-payment-flow';

/** The policy to open on, where there is no real choice. */
function obviousAmong(policies: Policy[]): string | undefined {
  const candidates = policies.length === 1 ? policies : policies.filter(isPayable);
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}

export function PayBillScreen({ route, navigation }: ScreenProps<'PayBill'>) {
  const account = useAccount();
  const flow = usePaymentFlow(account?.id ?? null);
  const t = useT();
  const policies = usePolicies();
  const [isChoosing, setChoosing] = useState(false);
  const all = policies.data ?? [];
  const policyId = route.params?.policyId ?? obviousAmong(all);

  function pick(picked: string) {
    flow.clearError();
    navigation.setParams({ policyId: picked });
    setChoosing(false);
  }

  return (
    <Paying flow={flow}>
      {account && policyId && !isChoosing ? (
        <PolicyBill
          flow={flow}
          accountId={account.id}
          policyId={policyId}
          onChooseAnother={all.length > 1 ? () => setChoosing(true) : undefined}
        />
      ) : (
        <Screen>
          <ErrorNotice error={flow.error} />
          <QueryView query={policies} empty={<Outcome icon={Umbrella} title={t('noPolicies')} />}>
            {(list) => (
              <BillPicker
                bills={list.map((one) => ({ ...one, policyId: one.id, policyNumber: one.number }))}
                onPick={pick}
              />
            )}
          </QueryView>
        </Screen>
      )}
    </Paying>
  );
}

interface PolicyBillProps {
  flow: PaymentFlow;
  accountId: string;
  policyId: string;
  onChooseAnother?: () => void;
}

function PolicyBill({ flow, accountId, policyId, onChooseAnother }: PolicyBillProps) {
  const t = useT();
  const { navigate } = useAppNavigation();
  const bill = useQuery(billQuery(policyId));
  const methods = useSavedMethods();

  // The form opens on the default method, so it waits for them. It can do without if they fail.
  if (!bill.data || !methods.isFetched) {
    return (
      <Screen>
        {bill.error ? <ErrorState error={bill.error} onRetry={bill.refetch} /> : <Loading />}
      </Screen>
    );
  }

  const links = (
    <List>
      {onChooseAnother && (
        <Row icon={ArrowLeftRight} title={t('anotherPolicy')} onPress={onChooseAnother} />
      )}
      <Row icon={Repeat} title={t('autopay')} onPress={() => navigate('Autopay', { policyId })} />
      <Row
        icon={ReceiptText}
        title={t('history')}
        onPress={() => navigate('BillingHistory', { policyId })}
      />
    </List>
  );
  return (
    <BillView
      flow={flow}
      bill={bill.data}
      caller={{ accountId }}
      savedMethods={methods.data}
      links={links}
    />
  );
}
