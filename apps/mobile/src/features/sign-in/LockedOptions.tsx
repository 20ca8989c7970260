import { useAppNavigation } from '../../services/navigation';
import { Button, Stack } from '../../ui';
import { SignOutButton } from './SignOutButton';
import { useT } from './strings';

/** The app opens on the lock, and someone at the roadside must not think that it is the only way. */
export function LockedOptions({ accountId }: { accountId: string }) {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Stack gap="none">
      <Button kind="plain" label={t('guestHelp')} onPress={() => navigation.navigate('Home')} />
      <SignOutButton plain accountId={accountId} />
    </Stack>
  );
}
