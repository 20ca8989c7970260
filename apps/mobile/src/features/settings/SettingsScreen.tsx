import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { appVersion } from '../../platform/installation';
import { chooseLanguage, useChosenLanguage } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { useAccount, type Account } from '../../services/session';
import { Card, Choice, List, Row, Screen, Section, Text } from '../../ui';
import { BiometricsToggle, SignOutButton, useHasBiometrics } from '../sign-in';
import { NoticeSettings } from './NoticeSettings';
import { useT } from './strings';

export function SettingsScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const account = useAccount();

  return (
    <Screen>
      {account ? (
        <>
          <List>
            <Row icon={UserRound} title={account.name} detail={account.email} />
            <Row
              icon={Wallet}
              title={t('paymentMethods')}
              onPress={() => navigation.navigate('PaymentMethods')}
            />
          </List>
          <Security account={account} />
          <NoticeSettings />
          <Language />
          <SignOutButton accountId={account.id} />
          <List>
            <Row
              danger
              icon={Trash}
              title={t('deleteAccount')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </List>
        </>
      ) : (
        <>
          <Language />
          <List>
            <Row
              icon={UserRound}
              title={t('signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </List>
        </>
      )}
      <Text variant="caption" color="inkMuted" center>
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

function Security({ account }: { account: Account }) {
  const t = useT();
  const navigation = useAppNavigation();
  const hasBiometrics = useHasBiometrics();

  return (
    <Section title={t('security')}>
      {hasBiometrics && (
        <Card>
          <BiometricsToggle account={account} />
        </Card>
      )}
      <List>
        <Row
          icon={KeyRound}
          title={t('changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon={Smartphone}
          title={t('devices')}
          onPress={() => navigation.navigate('Devices')}
        />
      </List>
    </Section>
  );
}

function Language() {
  const t = useT();
  const chosen = useChosenLanguage();

  return (
    <Section title={t('language.title')}>
      <Choice
        hideLabel
        label={t('language.title')}
        value={chosen ?? 'device'}
        onChange={(value) => void chooseLanguage(value === 'device' ? null : value)}
        // Each language goes by its own name, so that whoever is lost in the other can find it.
        options={[
          { value: 'device', label: t('language.device') },
          { value: 'en', label: 'English' },
          { value: 'es', label: 'Español' },
        ]}
      />
    </Section>
  );
}
