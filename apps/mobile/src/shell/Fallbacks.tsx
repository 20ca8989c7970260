/** What shows in place of a screen that cannot. Each leaves the saved card within reach. */
import Download from 'lucide-react-native/icons/download';
import Signpost from 'lucide-react-native/icons/signpost';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { SavedCardButton } from '../features/saved-cards';
import { getNewVersion } from '../platform/app-updates';
import { useAppNavigation } from '../services/navigation';
import { Button, Loading, Outcome, Screen } from '../ui';
import { useT } from './strings';

export function NotFoundScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Screen footer={<Button label={t('goHome')} onPress={() => navigation.replace('Home')} />}>
      <SavedCardButton />
      <Outcome icon={Signpost} title={t('notFound')} />
    </Screen>
  );
}

export function StillLoading() {
  return (
    <Screen>
      <SavedCardButton />
      <Loading />
    </Screen>
  );
}

export function NotLoaded({ retry }: { retry: () => void }) {
  const t = useT();
  return (
    <Screen footer={<Button label={t('tryAgain')} onPress={retry} />}>
      <SavedCardButton />
      <Outcome icon={WifiOff} title={t('offline')} message={t('notLoaded')} />
    </Screen>
  );
}

export function UpdateNeeded() {
  const t = useT();
  return (
    <Screen footer={<Button label={t('update.action')} onPress={getNewVersion} />}>
      <SavedCardButton />
      <Outcome
        icon={Download}
        tone="warning"
        title={t('update.title')}
        message={t('update.body')}
      />
    </Screen>
  );
}
