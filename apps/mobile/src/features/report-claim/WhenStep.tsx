import { addressLine } from '@insurance/domain/change';
import House from 'lucide-react-native/icons/house';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../ui';
import { FormDate, useField } from '../../ui/form';
import { LocationField } from '../location';
import type { Draft } from './draft';
import { useT } from './strings';
import { useChosenPolicy } from './use-chosen-policy';

export function WhenStep({ form: { control } }: { form: UseFormReturn<Draft> }) {
  const t = useT();
  const { onChange, error, focusOnError } = useField({ control, name: 'where' });
  const [where, policyNumber] = useWatch({ control, name: ['where', 'policyNumber'] });
  const { detail } = useChosenPolicy(policyNumber);
  const home = detail && addressLine(detail);

  return (
    <>
      <FormDate withTime control={control} name="lossAt" label={t('lossAt')} />
      {detail && !where.position && !where.address && (
        <Button
          kind="secondary"
          icon={House}
          label={t('atHome', { street: detail.street })}
          onPress={() => onChange({ ...where, address: home })}
        />
      )}
      <LocationField value={where} onChange={onChange} error={error} focusOnError={focusOnError} />
    </>
  );
}
