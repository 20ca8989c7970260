import { useInsurer } from '../../services/deployment';
import { useOnline } from '../../services/online';
import { CallButton, OfflineNotice } from '../../ui';
import { useT } from './strings';

/** On every step. Offline it is the only way to get help, so it stands out. */
export function CallRoadside({ short }: { short?: boolean }) {
  const t = useT();
  const { phones } = useInsurer();
  return (
    <CallButton
      phone={phones.roadside}
      kind={useOnline() ? 'secondary' : 'caution'}
      label={t(short ? 'roadside.callShort' : 'roadside.call')}
      aria-label={t('roadside.call')}
    />
  );
}

export function RoadsideOffline() {
  const t = useT();
  const { phones } = useInsurer();
  if (useOnline()) return null;
  return <OfflineNotice message={t('roadside.offline', { phone: phones.roadside })} />;
}
