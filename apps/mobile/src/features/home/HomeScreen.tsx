import CreditCard from 'lucide-react-native/icons/credit-card';
import Languages from 'lucide-react-native/icons/languages';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useDeployment } from '../../services/deployment';
import { chooseLanguage, useLanguage } from '../../services/i18n';
import type { ScreenProps } from '../../services/navigation';
import { Arriving, DemoHint, List, Row, Screen, Stack, Tile, useCall } from '../../ui';
import { OpenRequests } from '../open-requests';
import { SavedCardButton, useSavedCards } from '../saved-cards';
import { useT } from './strings';
import { EmergencyTiles, ServiceTiles } from './Tiles';

interface Props extends ScreenProps<'Home'> {
  /** The guest's own claims, which load after the first screen. */
  claims?: ReactNode;
}

export function HomeScreen({ navigation, claims }: Props) {
  const t = useT();
  const call = useCall();
  const { insurer, demo } = useDeployment();
  const otherLanguage = useLanguage() === 'en' ? 'es' : 'en';
  const hasSavedCard = useSavedCards().length > 0;
  const { navigate } = navigation;

  const content = (
    <>
      {demo ? <DemoHint message={t('demo', { insurer: insurer.name })} /> : null}
      <OpenRequests />
      <Stack gap="sm">
        <Tile
          wide
          kind="sign"
          icon={UserRound}
          label={t('tiles.signIn')}
          detail={t('signInFor')}
          onPress={() => navigate('SignIn')}
        />
        <EmergencyTiles />
        <ServiceTiles
          first={
            <Tile
              icon={CreditCard}
              label={t('tiles.expressPay')}
              onPress={() => navigate('ExpressPay')}
            />
          }
        />
      </Stack>
      {claims}
      <List>
        <Row
          icon={Phone}
          title={t('talk')}
          detail={insurer.phones.service}
          onPress={() => call(insurer.phones.service)}
        />
        <Row
          icon={Languages}
          title={t('otherLanguage')}
          onPress={() => void chooseLanguage(otherLanguage)}
        />
      </List>
    </>
  );

  if (!hasSavedCard) return <Screen>{content}</Screen>;
  // The way to a saved card does not wait for the tiles.
  return (
    <Screen footer={<SavedCardButton kind="primary" />}>
      <Arriving>{content}</Arriving>
    </Screen>
  );
}
