import { useMutation } from '@tanstack/react-query';
import { Button, ErrorNotice, useConfirm } from '../../ui';
import { removeSavedCards } from './store';
import { useT } from './strings';

export function RemoveButton({ policyId }: { policyId: string }) {
  const t = useT();
  const confirm = useConfirm();
  const removal = useMutation({ mutationFn: () => removeSavedCards(policyId) });

  async function ask() {
    const sure = await confirm({
      title: t('remove.question'),
      message: t('remove.consequence'),
      confirmLabel: t('remove.confirm'),
      danger: true,
    });
    if (sure) removal.mutate();
  }

  return (
    <>
      <ErrorNotice error={removal.error} />
      <Button kind="plain" label={t('remove.action')} onPress={() => void ask()} />
    </>
  );
}
