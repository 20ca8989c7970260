import { useMutation, useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { Linking } from 'react-native';
import { pushPermission } from '../../platform/push';
import { Button, Notice } from '../../ui';
import { allowPush } from './registration';
import { useT } from './strings';

/** Asks for the device's permission. Only Settings brings up a refusal again, with `evenIfDenied`. */
export function PushOffer({ evenIfDenied = false }) {
  const t = useT();
  const permission = useQuery({
    queryKey: ['push-permission'],
    queryFn: pushPermission,
    staleTime: 0,
  });
  const allow = useMutation({ mutationFn: allowPush, onSettled: () => permission.refetch() });

  if (permission.data === 'undecided') {
    return (
      <Notice quiet icon={Bell} message={t('offer')}>
        <Button kind="secondary" label={t('allow')} busy={allow.isPending} onPress={allow.mutate} />
      </Notice>
    );
  }
  if (permission.data !== 'denied' || !evenIfDenied) return null;
  return (
    <Notice quiet tone="warning" message={t('denied')}>
      <Button kind="secondary" label={t('openSettings')} onPress={() => Linking.openSettings()} />
    </Notice>
  );
}
