import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button, Outcome, Screen } from '../ui';
import { useT } from './strings';

export function Crashed({ retry }: { retry: () => void }) {
  const t = useT();
  return (
    <Screen footer={<Button label={t('tryAgain')} onPress={retry} />}>
      <Outcome icon={CircleAlert} tone="danger" title={t('crashed')} message={t('crashedHelp')} />
    </Screen>
  );
}
