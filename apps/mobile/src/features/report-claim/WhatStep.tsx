import { nameOfVehicle } from '@insurance/domain/change';
import { LONGEST_DESCRIPTION, lossTypesOf } from '@insurance/domain/claim';
import type { Scene } from '@insurance/domain/claim-fields';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useStored } from '../../services/storage';
import { Button, CallButton, Choice, Notice } from '../../ui';
import { FormChoice, FormText } from '../../ui/form';
import { hasDetails, PoliceFields, sceneDetails, SceneFields } from '../accident-help';
import { useLossName } from '../claims';
import { usesSceneNotes, type Draft } from './draft';
import { useT } from './strings';
import { useChosenPolicy } from './use-chosen-policy';

interface Props {
  form: UseFormReturn<Draft>;
}

export function WhatStep({ form }: Props) {
  const t = useT();
  const lossName = useLossName();
  const { control } = form;
  const [policyType, injuries] = useWatch({ control, name: ['policyType', 'injuries'] });

  return (
    <>
      <FormChoice
        segmented
        control={control}
        name="lossType"
        label={t('lossType')}
        options={lossTypesOf[policyType].map((value) => ({ value, label: lossName(value) }))}
      />
      {policyType === 'auto' ? (
        <Vehicle form={form} />
      ) : (
        <FormText
          control={control}
          name="vehicleText"
          label={t('property')}
          hint={t('propertyHint')}
        />
      )}
      <FormText
        multiline
        control={control}
        name="description"
        label={t('description')}
        hint={t('descriptionHint')}
        maxLength={LONGEST_DESCRIPTION}
      />
      <FormChoice
        segmented
        control={control}
        name="injuries"
        label={t('injuries')}
        options={[
          { value: true, label: t('yes') },
          { value: false, label: t('no') },
        ]}
      />
      {injuries && (
        <Notice tone="warning" message={t('injuredHelp')}>
          <CallButton kind="caution" phone="911" label={t('call911')} />
        </Notice>
      )}
      <OthersInvolved form={form} />
    </>
  );
}

function Vehicle({ form }: Props) {
  const t = useT();
  const { control } = form;
  const [policyNumber, vehicleId] = useWatch({ control, name: ['policyNumber', 'vehicleId'] });
  const vehicles = useChosenPolicy(policyNumber).detail?.vehicles ?? [];

  function choose(id: string) {
    const vehicle = vehicles.find((each) => each.id === id);
    form.setValue('vehicleId', id);
    form.setValue('vehicleText', vehicle ? nameOfVehicle(vehicle) : '');
  }

  const only = vehicles.length === 1 && vehicleId === null ? vehicles[0]?.id : undefined;
  const chooseOnly = useEffectEvent(choose);
  useEffect(() => {
    if (only) chooseOnly(only);
  }, [only]);

  const options = vehicles.map((vehicle) => ({ value: vehicle.id, label: nameOfVehicle(vehicle) }));
  return (
    <>
      {vehicles.length > 0 && (
        <Choice
          label={t('vehicle')}
          value={vehicleId}
          onChange={choose}
          options={[...options, { value: '', label: t('otherVehicle') }]}
        />
      )}
      {(vehicles.length === 0 || vehicleId === '') && (
        <FormText
          control={control}
          name="vehicleText"
          label={t('vehicleText')}
          hint={t('vehicleTextHint')}
        />
      )}
    </>
  );
}

function OthersInvolved({ form }: Props) {
  const t = useT();
  const [policyType, typed] = useWatch({ control: form.control, name: ['policyType', 'scene'] });
  const notes = useStored(sceneDetails);
  const isNoted = usesSceneNotes({ policyType, scene: typed });
  const scene = isNoted ? notes : typed;
  const [isOpen, setOpen] = useState(hasDetails(scene));
  const isAuto = policyType === 'auto';

  function change(changed: Scene) {
    // As for the draft, a full disk is reported on submitting.
    if (isNoted) sceneDetails.set(changed).catch(() => {});
    else form.setValue('scene', changed);
  }

  if (!isOpen) {
    return (
      <Button
        kind="secondary"
        icon={Plus}
        label={t(isAuto ? 'addScene' : 'addPolice')}
        onPress={() => setOpen(true)}
      />
    );
  }
  const Fields = isAuto ? SceneFields : PoliceFields;
  return <Fields value={scene} onChange={change} />;
}
