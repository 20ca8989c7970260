import { changeKindNames, changeKinds } from '@insurance/domain/change';
import { isOpen } from '@insurance/domain/change-flow';
import { offersChange } from '@insurance/domain/change-rules';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useLanguage } from '../../services/i18n';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import {
  Button,
  ErrorNotice,
  List,
  Outcome,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '../../ui';
import { usePolicies, usePolicyName, type Policy } from '../policy';
import { kindIcons } from './kinds';
import { useRequests } from './queries';
import { Refusal } from './Refusal';
import { RequestRows } from './RequestRows';
import { useT } from './strings';

export function PolicyChangesScreen({ route }: ScreenProps<'PolicyChanges'>) {
  const t = useT();
  const policies = usePolicies();
  const requests = useRequests();
  const isShown = (id: string) => id === (route.params?.policyId ?? id);
  const shown = (requests.data ?? []).filter((request) => isShown(request.policyId));

  return (
    <Screen onRefresh={() => Promise.all([policies.refetch(), requests.refetch()])}>
      <Text>{t('nothingYet')}</Text>
      {!policies.error && (
        <ErrorNotice error={requests.error} onRetry={() => void requests.refetch()} />
      )}
      <RequestRows title={t('open')} requests={shown.filter(isOpen)} />
      <QueryView query={policies} empty={<Outcome icon={Umbrella} title={t('noPolicies')} />}>
        {(all) =>
          all
            .filter(({ id }) => isShown(id))
            .map((policy) => <Choices key={policy.id} {...policy} />)
        }
      </QueryView>
      <RequestRows title={t('earlier')} requests={shown.filter((request) => !isOpen(request))} />
      {requests.hasNextPage && (
        <Button
          kind="plain"
          label={t('more')}
          busy={requests.isFetchingNextPage}
          onPress={() => void requests.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

function Choices(policy: Policy) {
  const language = useLanguage();
  const nameOf = usePolicyName();
  const { navigate } = useAppNavigation();
  const kinds = changeKinds.filter((kind) => offersChange(policy, kind));

  return (
    <Section title={`${nameOf(policy)} ${policy.number}`}>
      {policy.status === 'active' ? (
        <List>
          {kinds.map((kind) => (
            <Row
              key={kind}
              icon={kindIcons[kind]}
              title={changeKindNames[kind][language]}
              onPress={() => navigate('NewChange', { policyId: policy.id, kind })}
            />
          ))}
        </List>
      ) : (
        <Refusal upfront code="change_policy_inactive" />
      )}
    </Section>
  );
}
