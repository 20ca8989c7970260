import type { Schemas } from '@insurance/api-client';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useFormat } from '../../services/i18n';
import {
  Badge,
  Button,
  ErrorNotice,
  List,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
  useConfirm,
} from '../../ui';
import { useDevices, useSignOutDevice } from './queries';
import { useT } from './strings';

export function DevicesScreen() {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const devices = useDevices();
  const signOut = useSignOutDevice();

  async function askToSignOut(id: string, name: string) {
    const agreed = await confirm({
      title: t('device.confirm', { name }),
      message: t('device.confirmHelp'),
      confirmLabel: t('device.signOut'),
      danger: true,
    });
    if (agreed) signOut.mutate({ id, name });
  }

  function row({ id, current, ...device }: Schemas['Device']) {
    const name = device.name || t('device.unnamed');
    const lastUsed = t('device.lastUsed', { when: format.instant(device.lastActiveAt) });
    const detail = device.biometricEnabled ? `${lastUsed} · ${t('device.biometrics')}` : lastUsed;
    return (
      <Row key={id} icon={Smartphone} title={name} detail={detail}>
        {current ? (
          <Badge tone="success" label={t('device.current')} />
        ) : (
          <Button
            compact
            kind="secondary"
            label={t('device.signOut')}
            aria-label={t('device.signOutNamed', { name })}
            busy={signOut.isPending && signOut.variables.id === id}
            onPress={() => void askToSignOut(id, name)}
          />
        )}
      </Row>
    );
  }

  return (
    <Screen onRefresh={devices.refetch}>
      <Text>{t('device.intro')}</Text>
      <ErrorNotice error={signOut.error} />
      {signOut.isSuccess && (
        <Notice tone="success" message={t('device.signedOut', { name: signOut.variables.name })} />
      )}
      <QueryView query={devices}>{(all) => <List>{all.map(row)}</List>}</QueryView>
    </Screen>
  );
}
