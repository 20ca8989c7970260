import { useQuery } from '@tanstack/react-query';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useInsurer } from '../../services/deployment';
import type { ScreenProps } from '../../services/navigation';
import { useOnline } from '../../services/online';
import { CallButton, Choice, Outcome, QueryView, Screen, type Glyph } from '../../ui';
import { usePolicies, type Policy } from '../policy';
import { CardDeck, SavedCopyBanner, useSavedPolicies } from '../saved-cards';
import { hasDigitalCards, idCardsQuery } from './queries';
import { useSaveCards } from './Saving';
import { useT } from './strings';

export function IdCardScreen({ route, navigation }: ScreenProps<'IdCard'>) {
  const t = useT();
  const policies = usePolicies();
  const [firstSaved] = useSavedPolicies();
  const { policyId: wantedId, vehicleId } = route.params ?? {};

  if (!policies.data) {
    // A saved card waits neither for the network nor for the cache.
    const policyId = wantedId ?? firstSaved?.policyId;
    if (policyId) return <Cards policyId={policyId} vehicleId={vehicleId} picker={null} />;
    return (
      <Screen>
        <QueryView query={policies} />
      </Screen>
    );
  }

  const autos = policies.data.filter(({ type }) => type === 'auto');
  const policy = autos.find(({ id }) => id === wantedId) ?? autos.find(hasDigitalCards) ?? autos[0];
  const picker = autos.length > 1 && (
    <Choice
      segmented
      label={t('policy')}
      options={autos.map(({ id, number }) => ({ value: id, label: number }))}
      value={policy?.id}
      onChange={(policyId) => navigation.setParams({ policyId })}
    />
  );

  if (policy && hasDigitalCards(policy)) {
    return <Cards policyId={policy.id} vehicleId={vehicleId} picker={picker} />;
  }
  return (
    <Screen>
      {picker}
      <WhyNoCard policy={policy} />
    </Screen>
  );
}

interface CardsProps {
  policyId: string;
  vehicleId: string | undefined;
  picker: ReactNode;
}

function Cards({ policyId, vehicleId, picker }: CardsProps) {
  const t = useT();
  const online = useOnline();
  const query = useQuery(idCardsQuery(policyId));
  const saved = useSavedPolicies().find((policy) => policy.policyId === policyId);
  const saving = useSaveCards(policyId);
  const cards = query.data ?? saved?.cards ?? [];

  if (cards.length === 0) {
    return (
      <Screen>
        {picker}
        <QueryView query={query}>
          {() => <NoCard title={t('noCard')} message={t('noVehicle')} />}
        </QueryView>
      </Screen>
    );
  }

  const isCopy = !online || query.isError || !query.data;
  const updatedAt = query.data || !saved ? query.dataUpdatedAt : saved.updatedAt;
  return (
    <CardDeck
      cards={cards}
      vehicleId={vehicleId}
      above={
        <>
          {isCopy && <SavedCopyBanner updatedAt={updatedAt} />}
          {saving.result}
          {picker}
        </>
      }
      beside={saving.button}
      below={() => saving.standing}
    />
  );
}

function WhyNoCard({ policy }: { policy: Policy | undefined }) {
  const t = useT();
  if (!policy) return <NoCard title={t('noCard')} message={t('noAutoPolicy')} />;
  if (policy.status === 'active') {
    return <NoCard icon={Mail} title={t('paperTitle')} message={t('notAvailable')} />;
  }
  return (
    <NoCard
      icon={ShieldOff}
      title={t('notActive')}
      message={t(policy.status, { number: policy.number })}
    />
  );
}

function NoCard({ icon = IdCardIcon, ...words }: { icon?: Glyph; title: string; message: string }) {
  const { phones } = useInsurer();
  return (
    <Outcome icon={icon} {...words}>
      <CallButton phone={phones.service} />
    </Outcome>
  );
}
