import LocateOff from 'lucide-react-native/icons/locate-off';
import { Notice } from '../../ui';
import { useT } from './strings';
import type { LocateStatus } from './use-locate';

/** Says why there is no position, and asks for an address in its place. */
export function LocateNotice({ status }: { status: LocateStatus }) {
  const t = useT();
  if (status !== 'denied' && status !== 'unavailable') return null;
  return <Notice icon={LocateOff} title={t(status)} message={t('typeInstead')} />;
}
