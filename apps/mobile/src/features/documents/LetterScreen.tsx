import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { nameOfVehicle } from '@insurance/domain/change';
import { letterFields } from '@insurance/domain/documents';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../services/api';
import { useIdempotencyHeader, useSubmit } from '../../services/forms';
import type { ScreenProps } from '../../services/navigation';
import { Button, Choice, ErrorNotice, Screen, Text } from '../../ui';
import { FormText } from '../../ui/form';
import { usePolicy } from '../policy';
import { documentKey, documentsKey } from './queries';
import { useT } from './strings';

export function LetterScreen({ route, navigation }: ScreenProps<'Letter'>) {
  const t = useT();
  const { policyId: id } = route.params;
  const cache = useQueryClient();
  const headerFor = useIdempotencyHeader();
  const vehicles = usePolicy(id).data?.vehicles ?? [];
  const [vehicleId, setVehicleId] = useState('');
  const form = useForm({
    resolver: zodResolver(letterFields),
    defaultValues: { recipient: '', reference: '' },
  });

  const { submit, busy, error } = useSubmit(form, async (fields) => {
    const body = { ...fields, vehicleId: vehicleId || undefined };
    const params = { path: { id }, header: headerFor(body) };
    const letter = await unwrap(api.POST('/policies/{id}/letters', { params, body }));
    cache.setQueryData(documentKey(letter.id), letter);
    void cache.invalidateQueries({ queryKey: documentsKey(id) });
    navigation.replace('Document', { documentId: letter.id });
  });

  const options = [
    { value: '', label: t('letter.allVehicles') },
    ...vehicles.map((vehicle) => ({
      value: vehicle.id,
      label: nameOfVehicle(vehicle),
      detail: vehicle.vin,
    })),
  ];

  return (
    <Screen footer={<Button label={t('letter.make')} busy={busy} onPress={submit} />}>
      <Text>{t('letter.intro')}</Text>
      <ErrorNotice error={error} />
      <FormText
        control={form.control}
        name="recipient"
        autoCapitalize="words"
        label={t('letter.recipient')}
      />
      <FormText
        control={form.control}
        name="reference"
        kind="identifier"
        label={t('letter.reference')}
      />
      {vehicles.length > 1 && (
        <Choice
          label={t('letter.vehicle')}
          options={options}
          value={vehicleId}
          onChange={setVehicleId}
        />
      )}
    </Screen>
  );
}
