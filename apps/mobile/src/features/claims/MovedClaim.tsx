import UserRound from 'lucide-react-native/icons/user-round';
import { useAppNavigation } from '../../services/navigation';
import type { FiledReport } from '../../services/outbox';
import { Button, Outcome, Screen } from '../../ui';
import type { Lane } from './lane';
import { UnsentMessage } from './MessageBubbles';
import { ParkedPhoto } from './Photos';
import { RemoveFromDevice } from './RemoveFromDevice';
import { useT } from './strings';

/** A guest's claim that staff have moved into the policyholder's account. */
export function MovedClaim({ filed, lane }: { filed: FiledReport; lane: Lane }) {
  const t = useT();
  const navigation = useAppNavigation();

  return (
    <Screen footer={<Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />}>
      <Outcome icon={UserRound} title={t('moved.title')} message={t('moved.message')} />
      {lane.unsent.map((item) =>
        item.kind === 'message' ? (
          <UnsentMessage key={item.id} item={item} />
        ) : (
          <ParkedPhoto key={item.id} item={item} />
        ),
      )}
      {lane.unsent.length === 0 && <RemoveFromDevice filed={filed} />}
    </Screen>
  );
}
