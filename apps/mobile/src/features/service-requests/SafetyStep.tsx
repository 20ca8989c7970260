import { useState } from 'react';
import { useAccount } from '../../services/session';
import { Button, CallButton, Notice, Screen, Stack, Steps, Text } from '../../ui';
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
        <Notice tone="danger" title={t('safety.emergency')} message={t('safety.emergencyHelp')} />
      ) : (
        <Text>{t('safety.advice')}</Text>
      )}
      <RoadsideOffline />
      <Stack gap="sm" style={{ marginTop: 'auto' }}>
        {isInDanger ? (
          <>
            <CallButton kind="caution" phone="911" />
            <Button kind="secondary" label={t('safety.goOn')} onPress={() => onAnswer(false)} />
            <Button kind="plain" label={t('safety.yes')} onPress={() => onAnswer(true)} />
          </>
        ) : (
          <>
            <Button label={t('safety.yes')} onPress={() => onAnswer(true)} />
            <Button kind="danger" label={t('safety.no')} onPress={() => setIsInDanger(true)} />
          </>
        )}
      </Stack>
    </Screen>
  );
}
