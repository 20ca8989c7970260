import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useAccount } from '../../services/session';
import { Button, CallButton, List, Notice, Row, Screen, Stack, Steps } from '../../ui';
import { OpenRequests } from '../open-requests';
import { CallRoadside, RoadsideOffline } from './CallRoadside';
import { useT } from './strings';

export function SafetyStep({ onAnswer }: { onAnswer: (everyoneSafe: boolean) => void }) {
  const t = useT();
  const signedIn = useAccount() !== null;
  const [isInDanger, setIsInDanger] = useState(false);

  return (
    <Screen footer={<CallRoadside />}>
      <OpenRequests kind="roadside" signedIn={signedIn} />
      <Steps current={1} total={3} title={t('safety.question')} />
      {isInDanger ? (
        <Stack gap="sm">
          <Notice tone="danger" title={t('safety.emergency')} message={t('safety.emergencyHelp')}>
            <CallButton kind="caution" phone="911" />
          </Notice>
          <Button kind="secondary" label={t('safety.goOn')} onPress={() => onAnswer(false)} />
          <Button kind="plain" label={t('safety.yes')} onPress={() => onAnswer(true)} />
        </Stack>
      ) : (
        <Stack gap="sm">
          <Button label={t('safety.yes')} onPress={() => onAnswer(true)} />
          <Button kind="danger" label={t('safety.no')} onPress={() => setIsInDanger(true)} />
        </Stack>
      )}
      <RoadsideOffline />
      <List>
        <Row icon={TriangleAlert} title={t('safety.advice.lights')} />
        <Row icon={Footprints} title={t('safety.advice.traffic')} />
        <Row icon={CarFront} title={t('safety.advice.wait')} />
      </List>
    </Screen>
  );
}
