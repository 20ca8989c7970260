import { changeKindNames, changeKinds, type ChangeKind } from '@insurance/domain/change';
import { offersChange } from '@insurance/domain/change-rules';
import type { ProblemCode } from '@insurance/domain/problems';
import { wordingFor } from '@insurance/domain/wording';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useInsurer } from '../../services/deployment';
import { useLanguage } from '../../services/i18n';
import type { ScreenProps } from '../../services/navigation';
import { Button, ErrorNotice, Notice, QueryView, Screen, Stack, Text } from '../../ui';
import { FormDate } from '../../ui/form';
import { usePolicy, type PolicyDetail } from '../policy';
import { ChangeFields } from './ChangeFields';
import { staying } from './form';
import { Obstacle, Refusal } from './Refusal';
import { useT } from './strings';
import { useChangeForm } from './use-change-form';

/** What would refuse the change whatever was typed, so that nobody fills in a form for nothing. */
function obstacleTo(kind: ChangeKind, policy: PolicyDetail): ProblemCode | undefined {
  if (policy.status !== 'active') return 'change_policy_inactive';
  if (!offersChange(policy, kind)) return 'change_needs_auto_policy';
  if (kind === 'removeVehicle' && staying(policy.vehicles).length < 2) return 'last_vehicle';
  if (kind === 'removeDriver' && staying(policy.drivers).length < 2) return 'last_driver';
}

const INSTEAD: Partial<Record<ProblemCode, ChangeKind>> = {
  last_vehicle: 'replaceVehicle',
  last_driver: 'addDriver',
};

export function NewChangeScreen({ route, navigation }: ScreenProps<'NewChange'>) {
  const language = useLanguage();
  const query = usePolicy(route.params.policyId);
  // The kind comes from the address bar, where anything can be typed.
  const kind = changeKinds.find((known) => known === route.params.kind) ?? 'address';

  const obstacle = query.data && obstacleTo(kind, query.data);
  if (query.data && !obstacle) return <ChangeForm key={kind} policy={query.data} kind={kind} />;

  const instead = obstacle && INSTEAD[obstacle];
  const footer = instead && (
    <Button
      label={changeKindNames[instead][language]}
      onPress={() => navigation.setParams({ kind: instead })}
    />
  );
  return (
    <Screen footer={footer}>
      <QueryView query={query}>{() => obstacle && <Obstacle code={obstacle} />}</QueryView>
    </Screen>
  );
}

function ChangeForm({ policy, kind }: { policy: PolicyDetail; kind: ChangeKind }) {
  const t = useT();
  const language = useLanguage();
  const { fraudWarning } = useInsurer();
  const scroller = useRef<ScrollView>(null);
  const { form, submit, busy, error, refusal } = useChangeForm(policy, kind);

  useEffect(() => {
    if (error || refusal) scroller.current?.scrollToEnd({ animated: false });
  }, [error, refusal]);

  return (
    <Screen scrollRef={scroller}>
      <ChangeFields kind={kind} form={form} policy={policy} />
      <FormDate
        control={form.control}
        name="effectiveDate"
        label={t('form.effectiveDate')}
        hint={t('form.effectiveHint')}
      />
      <Stack grow />
      <Notice quiet message={t('nothingYet')} />
      <Text variant="caption" color="inkMuted">
        {wordingFor(fraudWarning, policy.state, language)}
      </Text>
      {refusal ? <Refusal code={refusal} /> : <ErrorNotice error={error} />}
      {/* Not in the footer, from where it could be pressed before the fraud warning was in view. */}
      <Button label={t('form.submit')} busy={busy} onPress={submit} />
    </Screen>
  );
}
