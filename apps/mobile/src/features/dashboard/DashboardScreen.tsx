import { useQueryClient } from '@tanstack/react-query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ScreenProps } from '../../services/navigation';
import { useAccount } from '../../services/session';
import { Heading, List, Outcome, QueryView, Row, Screen, Section, Tile, TileGrid } from '../../ui';
import { QuotesReady } from '../changes';
import { OpenClaims } from '../claims';
import { EmergencyTiles, ServiceTiles } from '../home';
import { SaveCardsOffer } from '../id-card';
import { OpenRequests } from '../open-requests';
import { ExpiryWarnings } from '../payment-methods';
import { UnfinishedPayment } from '../payments';
import { usePolicies } from '../policy';
import { BiometricsOffer } from '../sign-in';
import { PolicyCard } from './PolicyCard';
import { useT } from './strings';

/** Each part fetches its own data and none waits for another, so they load in one round. */
export function DashboardScreen({ navigation: { navigate } }: ScreenProps<'Dashboard'>) {
  const t = useT();
  const account = useAccount();
  const client = useQueryClient();
  const policies = usePolicies();

  return (
    <Screen onRefresh={() => client.invalidateQueries()}>
      <Heading variant="title">{t('greeting', { name: account?.name ?? '' })}</Heading>
      <OpenRequests signedIn />
      <UnfinishedPayment />
      <TileGrid>
        <Tile kind="sign" icon={IdCard} label={t('idCard')} onPress={() => navigate('IdCard')} />
        <Tile kind="sign" icon={CreditCard} label={t('pay')} onPress={() => navigate('PayBill')} />
      </TileGrid>

      <Section title={t('policies')}>
        <QueryView
          query={policies}
          empty={<Outcome icon={Umbrella} title={t('noPolicies')} message={t('noPoliciesHelp')} />}
        >
          {(list) => list.map((policy) => <PolicyCard key={policy.id} policy={policy} />)}
        </QueryView>
      </Section>
      <ExpiryWarnings />
      <SaveCardsOffer policies={policies.data ?? []} />
      <BiometricsOffer />

      <QuotesReady />
      <OpenClaims />

      <Section title={t('help')}>
        <EmergencyTiles />
        <ServiceTiles
          first={
            <Tile icon={ClipboardList} label={t('claims')} onPress={() => navigate('Claims')} />
          }
        />
      </Section>

      <Section title={t('account')}>
        <List>
          <Row icon={Pencil} title={t('changes')} onPress={() => navigate('PolicyChanges')} />
          <Row
            icon={Wallet}
            title={t('paymentMethods')}
            onPress={() => navigate('PaymentMethods')}
          />
          <Row icon={FileText} title={t('documents')} onPress={() => navigate('Documents')} />
          <Row icon={MessageSquare} title={t('feedback')} onPress={() => navigate('Feedback')} />
          <Row icon={Settings} title={t('settings')} onPress={() => navigate('Settings')} />
        </List>
      </Section>
    </Screen>
  );
}
