import { unwrap } from '@insurance/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Button, ErrorNotice, useConfirm } from '../../ui';
import { apiFor, requestQuery } from '../open-requests';
import { useT } from './strings';

export function CancelButton({ id }: { id: string }) {
  const t = useT();
  const confirm = useConfirm();
  const client = useQueryClient();
  const cancel = useMutation({
    mutationFn: () =>
      unwrap(apiFor(id).POST('/service-requests/{id}/cancel', { params: { path: { id } } })),
    onSettled: () => client.invalidateQueries({ queryKey: requestQuery(id).queryKey }),
  });

  async function askAndCancel() {
    const isSure = await confirm({
      title: t('cancel.question'),
      message: t('cancel.effect'),
      confirmLabel: t('cancel.yes'),
      cancelLabel: t('cancel.no'),
      danger: true,
    });
    if (isSure) cancel.mutate();
  }

  return (
    <>
      <ErrorNotice error={cancel.error} />
      <Button
        kind="danger"
        label={t('cancel.button')}
        busy={cancel.isPending}
        onPress={() => void askAndCancel()}
      />
    </>
  );
}
