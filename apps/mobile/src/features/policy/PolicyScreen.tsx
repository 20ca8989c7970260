import { dateIn } from '@insurance/domain/dates';
import { inShowingOrder, standingOf } from '@insurance/domain/id-card';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { useInsurer } from '../../services/deployment';
import { useFormat } from '../../services/i18n';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import {
  CallButton,
  Card,
  Divider,
  Heading,
  Inline,
  KeyValue,
  List,
  Notice,
  QueryView,
  Row,
  Screen,
} from '../../ui';
import { AmountDue } from './AmountDue';
import { Coverages } from './Coverages';
import { Drivers, Vehicles } from './Insured';
import { PolicyStatusBadge, usePolicyName } from './naming';
import { usePolicy, type PolicyDetail } from './queries';
import { useT } from './strings';

export function PolicyScreen({ route }: ScreenProps<'Policy'>) {
  const query = usePolicy(route.params.policyId);
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>
        {(policy) => (
          <>
            <Summary {...policy} />
            <Actions {...policy} />
            <Vehicles {...policy} />
            <Drivers {...policy} />
            <Coverages {...policy} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Summary(policy: PolicyDetail) {
  const t = useT();
  const format = useFormat();
  const nameOf = usePolicyName();
  const { phones } = useInsurer();
  const today = dateIn();
  const [term, next] = inShowingOrder([...policy.terms].reverse(), today);

  return (
    <>
      {policy.status !== 'active' && (
        <Notice quiet tone="warning" message={t('notActive')}>
          <CallButton phone={phones.service} />
        </Notice>
      )}
      <Card>
        <Inline spread wrap>
          <Heading variant="title">{nameOf(policy)}</Heading>
          <PolicyStatusBadge status={policy.status} />
        </Inline>
        <KeyValue label={t('number')} value={policy.number} />
        {policy.accountNumber ? (
          <KeyValue label={t('account')} value={policy.accountNumber} />
        ) : null}
        <KeyValue label={t('holder')} value={policy.holderName} />
        <KeyValue
          label={t('address')}
          value={`${policy.street}, ${policy.city}, ${policy.state} ${policy.zip}`}
        />
        {term && (
          <KeyValue
            label={t('term')}
            value={`${format.date(term.effective)} – ${format.date(term.expires)}`}
          />
        )}
        {term?.premium ? (
          <KeyValue label={t('premium')} value={format.money(term.premium)} />
        ) : null}
        {next && standingOf(next, today) === 'upcoming' && (
          <KeyValue label={t('renews')} value={format.date(next.effective)} />
        )}
        <Divider dashed />
        <AmountDue policy={policy} />
      </Card>
    </>
  );
}

function Actions({ id: policyId, type, status }: PolicyDetail) {
  const t = useT();
  const { navigate } = useAppNavigation();
  return (
    <List>
      {type === 'auto' && (
        <Row
          icon={IdCard}
          title={t('links.idCard')}
          onPress={() => navigate('IdCard', { policyId })}
        />
      )}
      {status === 'active' && (
        <Row
          icon={Pencil}
          title={t('links.changes')}
          onPress={() => navigate('PolicyChanges', { policyId })}
        />
      )}
      <Row
        icon={ReceiptText}
        title={t('links.billing')}
        onPress={() => navigate('BillingHistory', { policyId })}
      />
      <Row
        icon={Repeat}
        title={t('links.autopay')}
        onPress={() => navigate('Autopay', { policyId })}
      />
      <Row icon={FileText} title={t('links.documents')} onPress={() => navigate('Documents')} />
    </List>
  );
}
