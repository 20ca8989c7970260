import Phone from 'lucide-react-native/icons/phone';
import { useInsurer } from '../../services/deployment';
import type { ScreenProps } from '../../services/navigation';
import { Button, CallButton, List, Row, Screen, Section, Tile, useCall } from '../../ui';
import { Checklist } from './Checklist';
import { guideList } from './guide-list';
import { useGuides } from './guides';
import { useT } from './strings';

export function AccidentHelpScreen({ navigation }: ScreenProps<'AccidentHelp'>) {
  const t = useT();
  const call = useCall();
  const guides = useGuides();
  const phone = useInsurer().phones.claims;

  return (
    <Screen
      footer={<Button label={t('report')} onPress={() => navigation.navigate('ReportClaim')} />}
    >
      <Tile
        wide
        kind="caution"
        icon={Phone}
        label={t('call911')}
        detail={t('call911Detail')}
        onPress={() => call('911')}
      />
      <Checklist />
      {(['onTheRoad', 'atHome'] as const).map((place) => (
        <Section key={place} title={t(place)}>
          <List>
            {guideList
              .filter((guide) => guide.place === place)
              .map(({ name, icon }) => (
                <Row
                  key={name}
                  icon={icon}
                  title={guides[name].title}
                  detail={guides[name].summary}
                  onPress={() => navigation.navigate('Guide', { name })}
                />
              ))}
          </List>
        </Section>
      ))}
      <CallButton phone={phone} label={t('callClaims', { phone })} />
    </Screen>
  );
}
