import { demoPolicies } from '@insurance/domain/demo';
import type { PolicyType } from '@insurance/domain/policy';
import { useEffect, useEffectEvent } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useDeployment } from '../../services/deployment';
import { Button, Choice, DemoHint, Loading } from '../../ui';
import { FormChoice, FormText, useField } from '../../ui/form';
import { policyIcons, usePolicyName, type Policy } from '../policy';
import type { Draft } from './draft';
import { useT } from './strings';
import { useChosenPolicy } from './use-chosen-policy';

interface Props {
  form: UseFormReturn<Draft>;
}

/** Another policy has other vehicles, and may have other kinds of loss. */
function choosePolicyType(form: Props['form'], type: PolicyType) {
  if (type !== form.getValues('policyType')) form.setValue('lossType', null);
  form.setValue('policyType', type);
  form.setValue('vehicleId', null);
  form.setValue('vehicleText', '');
}

export function PolicyStep({ form, isGuest }: Props & { isGuest: boolean }) {
  const t = useT();
  const { control } = form;
  const { policies } = useChosenPolicy(useWatch({ control, name: 'policyNumber' }));

  if (policies.isLoading) return <Loading />;
  if (policies.data?.length) return <OwnPolicies form={form} policies={policies.data} />;
  return (
    <>
      <TypedPolicy form={form} />
      {isGuest && (
        <>
          <FormChoice
            control={control}
            name="reporterRole"
            label={t('role')}
            options={[
              { value: 'insured', label: t('insured') },
              { value: 'other', label: t('other') },
            ]}
          />
          <FormText control={control} name="reporterName" kind="name" label={t('name')} />
          <FormText
            control={control}
            name="reporterPhone"
            kind="phone"
            label={t('phone')}
            hint={t('phoneHint')}
          />
        </>
      )}
    </>
  );
}

function OwnPolicies({ form, policies }: Props & { policies: Policy[] }) {
  const t = useT();
  const policyName = usePolicyName();
  const { value, onChange, error } = useField({ control: form.control, name: 'policyNumber' });

  function choose(number: string) {
    const policy = policies.find((each) => each.number === number);
    if (!policy || number === value) return;
    choosePolicyType(form, policy.type);
    onChange(number);
  }

  const only = policies.length === 1 ? policies[0]?.number : undefined;
  const chooseOnly = useEffectEvent(choose);
  useEffect(() => {
    if (only) chooseOnly(only);
  }, [only]);

  return (
    <Choice
      hideLabel
      label={t('policy')}
      value={String(value)}
      onChange={choose}
      error={error}
      options={policies.map((policy) => ({
        value: policy.number,
        label: policyName(policy),
        detail: policy.number,
        icon: policyIcons[policy.type],
      }))}
    />
  );
}

function TypedPolicy({ form }: Props) {
  const t = useT();
  const { demo } = useDeployment();
  const { control } = form;
  const type = useWatch({ control, name: 'policyType' });
  const { number } = demoPolicies[type === 'home' ? 'home' : 'auto'];

  return (
    <>
      <Choice
        segmented
        label={t('policyType')}
        value={type}
        onChange={(chosen) => chosen !== type && choosePolicyType(form, chosen)}
        options={(['auto', 'home'] as const).map((value) => ({
          value,
          label: t(value),
          icon: policyIcons[value],
        }))}
      />
      <FormText
        control={control}
        name="policyNumber"
        kind="identifier"
        label={t('policyNumber')}
        hint={t('policyNumberHint')}
      />
      {demo && (
        <DemoHint message={t('demo')}>
          <Button
            compact
            kind="secondary"
            label={t('useDemo', { number })}
            onPress={() => form.setValue('policyNumber', number, { shouldValidate: true })}
          />
        </DemoHint>
      )}
    </>
  );
}
