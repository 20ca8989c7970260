import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { Button, Notice } from '../../ui';
import { useT } from './strings';
import type { LocateStatus } from './use-locate';

/** Asks for the device's position. If there is none it says why, and asks for an address. */
export function LocateButton({ status, locate }: { status: LocateStatus; locate: () => void }) {
  const t = useT();
  return (
    <>
      <Button
        kind="secondary"
        icon={LocateFixed}
        label={status === 'locating' ? t('locating') : t('useCurrent')}
        busy={status === 'locating'}
        onPress={locate}
      />
      {(status === 'denied' || status === 'unavailable') && (
        <Notice icon={LocateOff} title={t(status)} message={t('typeInstead')} />
      )}
    </>
  );
}
