import { dateIn } from '@insurance/domain/dates';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useFormat } from '../../services/i18n';
import { Notice } from '../../ui';
import { useT } from './strings';

export function SavedCopyBanner({ updatedAt }: { updatedAt: string | number }) {
  const t = useT();
  const date = useFormat().date(dateIn(undefined, new Date(updatedAt)));
  return <Notice tone="neutral" icon={Smartphone} message={t('savedCopy', { date })} />;
}
