import { useState } from 'react';
import type { ScreenProps } from '../../services/navigation';
import { useStored } from '../../services/storage';
import { Button, ErrorNotice, Screen, Text } from '../../ui';
import { SavedCardButton } from '../saved-cards';
import { checklist, hasDetails, sceneDetails } from './scene';
import { SceneFields } from './SceneFields';
import { useT } from './strings';

export function ExchangeDetailsScreen({ navigation }: ScreenProps<'ExchangeDetails'>) {
  const t = useT();
  const details = useStored(sceneDetails);
  const [error, setError] = useState<unknown>(null);

  function finish() {
    if (hasDetails(details)) checklist.set({ ...checklist.get(), exchange: true }).catch(setError);
    navigation.popTo('AccidentHelp');
  }

  return (
    <Screen footer={<Button label={t('details.done')} onPress={finish} />}>
      <Text color="inkMuted">{t('details.intro')}</Text>
      <SavedCardButton />
      <ErrorNotice error={error} />
      <SceneFields value={details} onChange={(typed) => sceneDetails.set(typed).catch(setError)} />
    </Screen>
  );
}
