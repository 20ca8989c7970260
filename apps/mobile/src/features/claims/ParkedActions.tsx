import { useMutation } from '@tanstack/react-query';
import { outbox, type Item } from '../../services/outbox';
import { Button, ErrorNotice, Inline, useConfirm } from '../../ui';
import { useT } from './strings';

interface Props {
  item: Item;
  onEdit?: () => void;
  onDiscard?: () => void;
}

/** What can be done with an item that the outbox has parked. */
export function ParkedActions({ item, onEdit, onDiscard }: Props) {
  const t = useT();
  const confirm = useConfirm();
  const retry = useMutation({ mutationFn: () => outbox.retry(item.id) });
  const discard = useMutation({
    async mutationFn() {
      const question = {
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        danger: true,
      };
      if (!(await confirm(question))) return;
      onDiscard?.();
      await outbox.discard(item);
    },
  });

  return (
    <>
      <ErrorNotice error={retry.error ?? discard.error} />
      <Inline wrap gap="sm">
        {onEdit && <Button compact kind="secondary" label={t('edit')} onPress={onEdit} />}
        <Button compact kind="secondary" label={t('retry')} onPress={retry.mutate} />
        <Button compact kind="danger" label={t('discard')} onPress={discard.mutate} />
      </Inline>
    </>
  );
}
