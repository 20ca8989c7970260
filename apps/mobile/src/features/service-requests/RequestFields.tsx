import type { ServiceKind } from '@insurance/domain/service';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Choice, Section, Stack } from '../../ui';
import { FormText, useField } from '../../ui/form';
import { LocationField } from '../location';
import type { Answers } from './draft';
import type { OnFile } from './on-file';
import { useT } from './strings';

const ANOTHER = 'another';

interface RequestFieldsProps {
  kind: ServiceKind;
  form: UseFormReturn<Answers>;
  onFile: OnFile;
}

/** Where, which vehicle and whom to call: what both kinds of request need. */
export function RequestFields({ kind, form, onFile }: RequestFieldsProps) {
  const t = useT();
  const { control } = form;
  const where = useField({ control, name: 'whereabouts' });

  return (
    <>
      <Section title={t('fields.where')}>
        {/* Glass is often booked from a sofa, for a car that stands elsewhere. */}
        <LocationField
          {...where}
          value={where.value as Answers['whereabouts']}
          locateAtOnce={kind === 'roadside'}
        />
      </Section>
      <Section title={t('fields.which')}>
        <VehicleFields kind={kind} form={form} onFile={onFile} />
      </Section>
      <Section title={t('fields.who')}>
        <Stack>
          {onFile.name ? null : (
            <FormText control={control} name="reporterName" kind="name" label={t('fields.name')} />
          )}
          <FormText control={control} name="reporterPhone" kind="phone" label={t('fields.phone')} />
        </Stack>
      </Section>
    </>
  );
}

function VehicleFields({ kind, form, onFile: { vehicles } }: RequestFieldsProps) {
  const t = useT();
  const { control } = form;
  const [chosen, setChosen] = useState(
    () => vehicles.find(({ name }) => name === form.getValues('vehicle'))?.id ?? ANOTHER,
  );

  function choose(id: string) {
    if (id === chosen) return;
    const vehicle = vehicles.find((own) => own.id === id);
    setChosen(id);
    form.setValue('vehicle', vehicle?.name ?? '');
    if (vehicle) form.setValue('policyNumber', vehicle.policyNumber);
  }

  const options = [
    ...vehicles.map(({ id, name }) => ({ value: id, label: name })),
    { value: ANOTHER, label: t('fields.anotherVehicle') },
  ];
  return (
    <Stack>
      {vehicles.length > 0 && (
        <Choice
          hideLabel
          label={t('fields.which')}
          options={options}
          value={chosen}
          onChange={choose}
        />
      )}
      {chosen === ANOTHER && (
        <>
          <FormText
            control={control}
            name="vehicle"
            label={t('fields.vehicle')}
            hint={t('fields.vehicleHint')}
          />
          <FormText
            control={control}
            name="policyNumber"
            kind="identifier"
            label={t(`${kind}.policyNumber`)}
            hint={t('fields.policyHint')}
          />
        </>
      )}
    </Stack>
  );
}
