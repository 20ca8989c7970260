import { stageOf } from '@insurance/domain/change-flow';
import { todayIn } from '@insurance/domain/local-day';
import { fromDecimal } from '@insurance/domain/money';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import { useInsurer } from '../../services/deployment';
import { useFormat } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { Button, CallButton, List, Outcome, Row, Screen } from '../../ui';
import { usePolicy } from '../policy';
import type { ChangeRequest } from './queries';
import { Summary } from './RequestParts';
import { useT } from './strings';

export function AcceptedRequest({ request }: { request: ChangeRequest }) {
  const t = useT();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { policyId, kind, payload, effectiveDate, confirmationId: documentId } = request;
  const { data: policy } = usePolicy(policyId);
  const isAhead = policy !== undefined && effectiveDate > todayIn(policy.state);
  const changesCards = kind !== 'addDriver' && kind !== 'removeDriver';
  const hasCards = policy?.type === 'auto' && policy.idCardEligible;
  const vehicleId = policy?.vehicles.find(({ vin }) => 'vin' in payload && vin === payload.vin)?.id;

  const footer = changesCards && hasCards && (
    <Button
      icon={IdCard}
      label={t('request.idCard')}
      onPress={() => navigate('IdCard', { policyId, ...(vehicleId && { vehicleId }) })}
    />
  );

  return (
    <Screen footer={footer}>
      <Outcome
        tone="success"
        icon={isAhead ? CalendarCheck : Check}
        title={isAhead ? t('request.scheduled') : t('request.done')}
        message={t('request.since', { date: format.date(effectiveDate) })}
      />
      <List>
        {documentId ? (
          <Row
            icon={FileText}
            title={t('request.confirmation')}
            onPress={() => navigate('Document', { documentId })}
          />
        ) : null}
        {policy && fromDecimal(policy.amountDue) > 0 && (
          <Row
            icon={CreditCard}
            title={t('request.pay')}
            value={format.money(policy.amountDue)}
            onPress={() => navigate('PayBill', { policyId })}
          />
        )}
      </List>
      <Summary request={request} />
    </Screen>
  );
}

export function RejectedRequest({ request }: { request: ChangeRequest }) {
  const t = useT();
  const navigation = useAppNavigation();
  const { phones } = useInsurer();
  const { policyId, kind, reason } = request;
  const stage = stageOf(request);

  const footer =
    stage === 'denied' ? (
      <CallButton kind="primary" phone={phones.service} />
    ) : (
      <Button
        label={t('request.again')}
        onPress={() => navigation.replace('NewChange', { policyId, kind })}
      />
    );

  return (
    <Screen footer={footer}>
      <Outcome
        icon={CircleSlash}
        title={stage === 'denied' ? t('request.denied') : t(`stage.${stage}`)}
        message={reason ?? t('request.unchanged')}
      />
      <Summary request={request} />
    </Screen>
  );
}
