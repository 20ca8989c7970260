import IdCardIcon from 'lucide-react-native/icons/id-card';
import { useInsurer } from '../../services/deployment';
import { useAppNavigation } from '../../services/navigation';
import { Button, CallButton, Outcome, Screen } from '../../ui';
import { CardDeck } from './CardDeck';
import { RemoveButton } from './RemoveButton';
import { SavedCopyBanner } from './SavedCopyBanner';
import { useSavedCards, useSavedPolicies } from './store';
import { useT } from './strings';

export function SavedCardsScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const { phones } = useInsurer();
  const policies = useSavedPolicies();
  const cards = useSavedCards();
  const [oldestUpdate] = policies.map(({ updatedAt }) => updatedAt).sort();

  if (oldestUpdate && cards.length > 0) {
    return (
      <CardDeck
        cards={cards}
        above={<SavedCopyBanner updatedAt={oldestUpdate} />}
        below={(card) => <RemoveButton policyId={card.policyId} />}
      />
    );
  }

  return (
    <Screen
      footer={<Button label={t('openCards')} onPress={() => navigation.navigate('IdCard')} />}
    >
      <Outcome
        icon={IdCardIcon}
        title={t('none')}
        message={policies.length > 0 ? t('withdrawn') : t('howToSave')}
      >
        <CallButton phone={phones.service} />
      </Outcome>
    </Screen>
  );
}

/** The one tap to a saved card. With none saved, it draws nothing. */
export function SavedCardButton({ kind = 'secondary' }: { kind?: 'primary' | 'secondary' }) {
  const t = useT();
  const navigation = useAppNavigation();
  if (useSavedCards().length === 0) return null;
  return (
    <Button
      kind={kind}
      icon={IdCardIcon}
      label={t('show')}
      onPress={() => navigation.navigate('SavedCards')}
    />
  );
}
