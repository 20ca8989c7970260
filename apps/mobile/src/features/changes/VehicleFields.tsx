import { checkDigitHolds, parseVin } from '@insurance/domain/vin';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../ui';
import { FormText } from '../../ui/form';
import { FillingField } from './FillingField';
import type { ChangeForm } from './form';
import { vinQuery } from './queries';
import { useT } from './strings';

export function VehicleFields({ form }: { form: ChangeForm }) {
  const t = useT();
  const cache = useQueryClient();
  const { control } = form;
  const vin = parseVin(useWatch({ control, name: 'vin' }));

  async function decode(complete: string) {
    const { year, make, model } = await cache.fetchQuery(vinQuery(complete));
    return { year, make, model };
  }

  return (
    <>
      <FillingField
        form={form}
        name="vin"
        kind="identifier"
        label={t('form.vin')}
        hint={t('form.vinHint')}
        parse={parseVin}
        lookUp={decode}
      />
      {vin ? <VinVerdict vin={vin} /> : null}
      <FormText control={control} name="year" kind="digits" label={t('form.year')} />
      <FormText control={control} name="make" autoCapitalize="words" label={t('form.make')} />
      <FormText control={control} name="model" autoCapitalize="words" label={t('form.model')} />
    </>
  );
}

/** Only ever a warning: many real VINs fail the check digit or are missing from the data. */
function VinVerdict({ vin }: { vin: string }) {
  const t = useT();
  const { data, isPending } = useQuery(vinQuery(vin));

  if (!checkDigitHolds(vin)) return <Notice tone="warning" message={t('vin.checkDigit')} />;
  if (isPending) return <Notice quiet message={t('vin.looking')} />;
  if (!data?.model) return <Notice tone="warning" message={t('vin.unknown')} />;
  const vehicle = [data.year, data.make, data.model].join(' ');
  return <Notice tone="success" message={t('vin.found', { vehicle })} />;
}
