import { roadsideServices } from '@insurance/domain/service';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Disc from 'lucide-react-native/icons/disc';
import Fuel from 'lucide-react-native/icons/fuel';
import KeyRound from 'lucide-react-native/icons/key-round';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../services/online';
import { Arriving, Button, ErrorNotice, Inline, List, Loading, Row, Screen, Steps } from '../../ui';
import { useRequestWords } from '../open-requests';
import { CallRoadside, RoadsideOffline } from './CallRoadside';
import { useOnFile, type OnFile } from './on-file';
import { RequestFields } from './RequestFields';
import { SafetyStep } from './SafetyStep';
import { useT } from './strings';
import { useRequestForm } from './use-request-form';

type Service = (typeof roadsideServices)[number];

const icons = {
  tow: Truck,
  'jump-start': BatteryCharging,
  'flat-tyre': Disc,
  lockout: KeyRound,
  fuel: Fuel,
};

export function RoadsideScreen() {
  const onFile = useOnFile();
  const [everyoneSafe, setEveryoneSafe] = useState<boolean>();
  const [subtype, setSubtype] = useState<Service>();

  if (everyoneSafe === undefined) return <SafetyStep onAnswer={setEveryoneSafe} />;
  if (!subtype) return <ServiceStep onChoose={setSubtype} />;
  if (onFile.isLoading) {
    return (
      <Screen footer={<CallRoadside />}>
        <Loading />
      </Screen>
    );
  }
  return (
    <DetailsStep
      everyoneSafe={everyoneSafe}
      subtype={subtype}
      onFile={onFile}
      onChangeService={() => setSubtype(undefined)}
    />
  );
}

function ServiceStep({ onChoose }: { onChoose: (service: Service) => void }) {
  const t = useT();
  const words = useRequestWords();
  return (
    <Screen footer={<CallRoadside />}>
      <Steps current={2} total={3} title={t('roadside.whatHelp')} />
      <RoadsideOffline />
      <Arriving>
        <List>
          {roadsideServices.map((service) => (
            <Row
              key={service}
              icon={icons[service]}
              title={words.service(service)}
              detail={t(`roadside.about.${service}`)}
              onPress={() => onChoose(service)}
            />
          ))}
        </List>
      </Arriving>
    </Screen>
  );
}

interface DetailsStepProps {
  everyoneSafe: boolean;
  subtype: Service;
  onFile: OnFile;
  onChangeService: () => void;
}

function DetailsStep({ everyoneSafe, subtype, onFile, onChangeService }: DetailsStepProps) {
  const t = useT();
  const words = useRequestWords();
  const online = useOnline();
  const { form, submit, busy, error } = useRequestForm(
    { kind: 'roadside', subtype, everyoneSafe },
    onFile,
  );

  const footer = (
    <>
      {online ? <ErrorNotice error={error} /> : error && <RoadsideOffline />}
      <Inline wrap gap="sm">
        <View style={{ flexGrow: 1 }}>
          <CallRoadside short />
        </View>
        <View style={{ flexGrow: 3, maxWidth: '100%' }}>
          <Button
            kind={online ? 'primary' : 'secondary'}
            label={t('roadside.request')}
            busy={busy}
            onPress={submit}
          />
        </View>
      </Inline>
    </>
  );
  return (
    <Screen footer={footer}>
      <Steps current={3} total={3} title={words.service(subtype)} />
      {!error && <RoadsideOffline />}
      <Arriving>
        <RequestFields kind="roadside" form={form} onFile={onFile} />
        <Button kind="plain" label={t('roadside.otherService')} onPress={onChangeService} />
      </Arriving>
    </Screen>
  );
}
