import { addressLine, nameOfVehicle, type ChangeKind } from '@insurance/domain/change';
import { parseZip } from '@insurance/domain/policy';
import { useFormat, useLanguage } from '../../services/i18n';
import { Heading, Text } from '../../ui';
import { FormChoice, FormDate, FormSelect, FormText, stateOptionsIn } from '../../ui/form';
import { geocode } from '../location';
import type { PolicyDetail } from '../policy';
import { FillingField } from './FillingField';
import { staying, type ChangeForm } from './form';
import { useT } from './strings';
import { VehicleFields } from './VehicleFields';

interface FieldsProps {
  form: ChangeForm;
  policy: PolicyDetail;
}

/** The fields that one kind of change asks for. */
export function ChangeFields({ kind, form, policy }: FieldsProps & { kind: ChangeKind }) {
  const t = useT();
  const format = useFormat();
  const vehicles = staying(policy.vehicles).map((vehicle) => ({
    value: vehicle.id,
    label: nameOfVehicle(vehicle),
    detail: vehicle.vin,
  }));
  const drivers = staying(policy.drivers).map(({ id, name, dob }) => ({
    value: id,
    label: name,
    detail: format.date(dob),
  }));
  const leaving = { control: form.control, name: 'leaving' } as const;

  switch (kind) {
    case 'addVehicle':
      return <VehicleFields form={form} />;
    case 'replaceVehicle':
      return (
        <>
          <FormChoice {...leaving} label={t('form.replaceVehicle')} options={vehicles} />
          <Heading>{t('form.newVehicle')}</Heading>
          <VehicleFields form={form} />
        </>
      );
    case 'removeVehicle':
      return <FormChoice {...leaving} label={t('form.removeVehicle')} options={vehicles} />;
    case 'addDriver':
      return <DriverFields form={form} />;
    case 'removeDriver':
      return <FormChoice {...leaving} label={t('form.removeDriver')} options={drivers} />;
    case 'address':
      return <AddressFields form={form} policy={policy} />;
  }
}

function DriverFields({ form: { control } }: { form: ChangeForm }) {
  const t = useT();
  const language = useLanguage();
  return (
    <>
      <FormText
        control={control}
        name="name"
        kind="name"
        autoComplete="off"
        label={t('form.name')}
      />
      <FormDate control={control} name="dob" label={t('form.dob')} />
      <FormText
        control={control}
        name="licenceNumber"
        kind="identifier"
        label={t('form.licenceNumber')}
        hint={t('form.licenceHint')}
      />
      <FormSelect
        control={control}
        name="licenceState"
        label={t('form.licenceState')}
        options={stateOptionsIn(language)}
      />
    </>
  );
}

async function townOf(zip: string) {
  const { city, state } = await geocode(zip);
  return { city, state };
}

function AddressFields({ form, policy }: FieldsProps) {
  const t = useT();
  const language = useLanguage();
  const { control } = form;
  return (
    <>
      <Text color="inkMuted">{t('form.addressNow', { address: addressLine(policy) })}</Text>
      <FormText
        control={control}
        name="street"
        autoComplete="street-address"
        autoCapitalize="words"
        label={t('form.street')}
      />
      <FillingField
        form={form}
        name="zip"
        kind="zip"
        label={t('form.zip')}
        parse={parseZip}
        lookUp={townOf}
      />
      <FormText control={control} name="city" autoCapitalize="words" label={t('form.city')} />
      <FormSelect
        control={control}
        name="state"
        label={t('form.state')}
        options={stateOptionsIn(language)}
      />
    </>
  );
}
