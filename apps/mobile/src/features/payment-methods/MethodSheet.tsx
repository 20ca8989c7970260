import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { methodName } from '@insurance/domain/payment-forms';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api } from '../../services/api';
import { useSubmit } from '../../services/forms';
import { Button, ErrorNotice, Sheet, Text } from '../../ui';
import { FormText } from '../../ui/form';
import { useMethodWords } from './naming';
import { canPay, methodsQuery, type SavedMethod } from './queries';
import { useT } from './strings';
import { VerifyDeposit } from './VerifyDeposit';

export const nameForm = z.object({ name: methodName });

export function MethodSheet({ saved, onClose }: { saved: SavedMethod; onClose: () => void }) {
  const t = useT();
  const client = useQueryClient();
  const { title } = useMethodWords()(saved);
  const [isRemoving, setRemoving] = useState(false);
  const params = { path: { id: saved.id } };

  async function finish(call?: Promise<unknown>) {
    await call;
    await client.invalidateQueries(methodsQuery);
    onClose();
  }
  const change = (body: { name?: string; isDefault?: true }) =>
    finish(unwrap(api.PATCH('/payment-methods/{id}', { params, body })));

  const form = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { name: saved.name ?? '' },
  });
  const rename = useSubmit(form, change);
  const choose = useMutation({ mutationFn: () => change({ isDefault: true }) });
  const remove = useMutation({
    mutationFn: () => finish(unwrap(api.DELETE('/payment-methods/{id}', { params }))),
  });

  if (isRemoving) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Text role="alert">{t('removeQuestion')}</Text>
        <ErrorNotice error={remove.error} />
        <Button
          kind="danger"
          label={t('removeYes')}
          busy={remove.isPending}
          onPress={() => remove.mutate()}
        />
        <Button kind="secondary" label={t('keep')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {saved.status === 'verifying' && <VerifyDeposit id={saved.id} onVerified={finish} />}
      <FormText
        control={form.control}
        name="name"
        label={t('name')}
        onSubmitEditing={rename.submit}
      />
      <ErrorNotice error={rename.error ?? choose.error} />
      <Button kind="secondary" label={t('saveName')} busy={rename.busy} onPress={rename.submit} />
      {!saved.isDefault && canPay(saved) && (
        <Button
          kind="secondary"
          label={t('makeDefault')}
          busy={choose.isPending}
          onPress={() => choose.mutate()}
        />
      )}
      <Button kind="danger" label={t('remove')} onPress={() => setRemoving(true)} />
    </Sheet>
  );
}
