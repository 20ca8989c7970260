import { useMutation } from '@tanstack/react-query';
import { useAppNavigation } from '../../services/navigation';
import { outbox, type FiledReport } from '../../services/outbox';
import { Button, ErrorNotice, useConfirm } from '../../ui';
import { useT } from './strings';

/** For a guest's claim, which may have been reported on a borrowed phone. */
export function RemoveFromDevice({ filed }: { filed: FiledReport }) {
  const t = useT();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { mutate, error } = useMutation({
    async mutationFn() {
      const question = {
        title: t('remove.title'),
        message: t('remove.message', { number: filed.claim.number }),
        confirmLabel: t('remove.confirm'),
        danger: true,
      };
      if (!(await confirm(question))) return;
      await outbox.unfile(filed.reportId);
      navigation.replace('Claims');
    },
  });

  return (
    <>
      <ErrorNotice error={error} />
      <Button kind="plain" label={t('remove.action')} onPress={mutate} />
    </>
  );
}
