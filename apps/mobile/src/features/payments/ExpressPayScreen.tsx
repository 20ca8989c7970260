import { useQuery } from '@tanstack/react-query';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { problemCodeOf } from '../../services/errors';
import { List, Row, Screen, Text } from '../../ui';
import { BillPicker } from './BillPicker';
import { BillView } from './BillView';
import { LookupForm } from './LookupForm';
import { Paying } from './Paying';
import { expressBillsQuery, type Lookup } from './queries';
import { useT } from './strings';
import { usePaymentFlow, type PaymentFlow } from './use-payment-flow';

export function ExpressPayScreen() {
  const flow = usePaymentFlow(null);
  const [lookup, setLookup] = useState<Lookup>();

  function show(found?: Lookup) {
    flow.clearError();
    setLookup(found);
  }

  return (
    <Paying flow={flow}>
      {lookup ? (
        <Bills key={lookup.token} flow={flow} lookup={lookup} onLookup={show} />
      ) : (
        <LookupForm cause={flow.error} onFound={show} />
      )}
    </Paying>
  );
}

interface BillsProps {
  flow: PaymentFlow;
  lookup: Lookup;
  onLookup(found?: Lookup): void;
}

function Bills({ flow, lookup, onLookup }: BillsProps) {
  const t = useT();
  const { data: bills, error } = useQuery(expressBillsQuery(lookup));
  const [policyId, setPolicyId] = useState(bills.length === 1 ? bills[0]?.policyId : undefined);
  const bill = bills.find((candidate) => candidate.policyId === policyId);

  if (problemCodeOf(error) === 'unauthorized') {
    return <LookupForm cause={error} onFound={onLookup} />;
  }

  const links = (
    <List>
      {bill && bills.length > 1 && (
        <Row
          icon={ArrowLeftRight}
          title={t('anotherPolicy')}
          onPress={() => setPolicyId(undefined)}
        />
      )}
      <Row icon={Search} title={t('lookup.another')} onPress={() => onLookup()} />
    </List>
  );

  if (!bill) {
    return (
      <Screen>
        <Text color="inkMuted">{t('lookup.holder', { name: lookup.maskedName })}</Text>
        <BillPicker bills={bills} onPick={setPolicyId} />
        {links}
      </Screen>
    );
  }
  return (
    <BillView
      flow={flow}
      bill={bill}
      caller={{ token: lookup.token }}
      holder={lookup.maskedName}
      links={links}
    />
  );
}
