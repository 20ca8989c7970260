import { placeKinds, searchRadius, type PlaceKind } from '@insurance/domain/place';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import type { ScreenProps } from '../../services/navigation';
import { Outcome, Screen } from '../../ui';
import { useLastOrigin, type Origin } from './origin';
import { OriginPrompt } from './OriginPrompt';
import { Results } from './Results';
import { useT } from './strings';

export function FinderScreen({ route }: ScreenProps<'Finder'>) {
  const t = useT();
  // The kind comes from the address, which anyone can type.
  const kind = placeKinds.find((known) => known === route.params.kind);

  if (kind) return <Finder key={kind} kind={kind} />;
  return (
    <Screen>
      <Outcome icon={MapPinOff} title={t('noSuchFinder')} />
    </Screen>
  );
}

function Finder({ kind }: { kind: PlaceKind }) {
  const [search, setSearch] = useState<{ origin: Origin; isFallback: boolean }>();
  const [isChanging, setIsChanging] = useState(false);
  const [radiusMi, setRadiusMi] = useState(searchRadius.usual);

  function searchFrom(origin: Origin, isFallback = false) {
    useLastOrigin.setState({ origin });
    setSearch({ origin, isFallback });
    setIsChanging(false);
  }

  function fallBack() {
    const { origin } = useLastOrigin.getState();
    if (origin) searchFrom(origin, true);
  }

  if (!search || isChanging) {
    return (
      <OriginPrompt
        kind={kind}
        onFound={searchFrom}
        onLookupFailed={fallBack}
        onCancel={search && (() => setIsChanging(false))}
      />
    );
  }
  return (
    <Results
      {...search}
      kind={kind}
      radiusMi={radiusMi}
      onRadius={setRadiusMi}
      onOrigin={searchFrom}
      onChangeOrigin={() => setIsChanging(true)}
    />
  );
}
