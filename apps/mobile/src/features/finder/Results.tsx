import { MOST_PLACES, type PlaceKind } from '@insurance/domain/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeployment } from '../../services/deployment';
import { useOnline } from '../../services/online';
import {
  Button,
  Choice,
  DemoHint,
  Icon,
  IconButton,
  Inline,
  makeStyles,
  Notice,
  OfflineNotice,
  Outcome,
  QueryView,
  Screen,
  space,
  Text,
  useAnnouncement,
  useCramped,
} from '../../ui';
import type { Origin } from './origin';
import { PlaceCard } from './PlaceCard';
import { PlacesMap } from './PlacesMap';
import { usePlaces } from './queries';
import { useT } from './strings';
import { useChosenPlace } from './use-chosen-place';

const RADII = [5, 10, 25, 50];
/** In a lower window, measured in lines of text, a fixed map would leave no room for the list. */
const LOWEST_WITH_FIXED_MAP = 520;

interface ResultsProps {
  kind: PlaceKind;
  origin: Origin;
  /** What was typed could not be looked up, so `origin` is the last one known. */
  isFallback: boolean;
  radiusMi: number;
  onRadius: (miles: number) => void;
  onOrigin: (origin: Origin) => void;
  onChangeOrigin: () => void;
}

export function Results(props: ResultsProps) {
  const { kind, origin, isFallback, radiusMi, onRadius } = props;
  const t = useT();
  const styles = useStyles();
  const online = useOnline();
  const { demo } = useDeployment();
  const { bottom } = useSafeAreaInsets();
  const cramped = useCramped();
  const { height, fontScale } = useWindowDimensions();
  const query = usePlaces(kind, origin, radiusMi);
  const { chosenId, list, scrollTo, toggle, pick, reset } = useChosenPlace();
  // A place's card opens before the map starts to move.
  const markedId = useDeferredValue(chosenId);

  const places = query.data;
  const count = places?.length ?? 0;
  const summary = t(count === MOST_PLACES ? 'nearest' : 'found', { count, miles: radiusMi });
  const isSettled = !query.isPlaceholderData;
  useAnnouncement(count > 0 && isSettled ? summary : undefined);

  const isMapFixed = height / fontScale >= LOWEST_WITH_FIXED_MAP;
  const map = places && !isFallback && (
    <PlacesMap
      origin={origin}
      places={places}
      radiusMi={radiusMi}
      chosenId={markedId}
      height={Math.max(160, Math.round(height * 0.32))}
      onPick={pick}
      onSearchAt={(center) => {
        reset();
        props.onOrigin({ ...center, source: 'map' });
      }}
    />
  );
  const { source } = origin;
  const near = typeof source === 'string' ? t(`near.${source}`) : t('near.typed', source);

  return (
    <Screen fill>
      <Inline gap="sm" style={styles.bar}>
        {!cramped && <Icon as={MapPin} size={20} color="accent" />}
        <Text variant="strong" style={styles.grow}>
          {near}
        </Text>
        {cramped ? (
          <IconButton icon={Pencil} label={t('changeLocation')} onPress={props.onChangeOrigin} />
        ) : (
          <Button
            compact
            kind="plain"
            label={t('change')}
            aria-label={t('changeLocation')}
            onPress={props.onChangeOrigin}
          />
        )}
      </Inline>
      {isMapFixed && map}
      <ScrollView
        ref={list}
        tabIndex={0}
        contentContainerStyle={[styles.list, { paddingBottom: space.xl + bottom }]}
      >
        {!isMapFixed && map}
        {!online && places && !query.error ? <OfflineNotice /> : null}
        {isFallback && online && <Notice tone="warning" message={t('lookupFailed')} />}
        <Choice
          segmented
          hideLabel
          label={t('radius')}
          options={RADII.map((miles) => ({ value: miles, label: t('miles', { miles }) }))}
          value={radiusMi}
          onChange={(miles) => {
            reset();
            onRadius(miles);
          }}
        />
        <QueryView
          query={query}
          empty={
            isSettled ? (
              <Outcome
                icon={SearchX}
                title={t('none', { miles: radiusMi })}
                message={t('noneHelp')}
              />
            ) : (
              <View />
            )
          }
        >
          {(found) => (
            <>
              <Text variant="caption" color="inkMuted">
                {kind === 'repair' ? `${summary} ${t('yourChoice')}` : summary}
              </Text>
              {found.map((place) => (
                <PlaceCard
                  key={place.id}
                  place={place}
                  isChosen={place.id === chosenId}
                  onToggle={toggle}
                  onOpened={scrollTo}
                />
              ))}
              {demo && <DemoHint message={t('demo')} />}
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  grow: { flex: 1 },
  list: { padding: space.lg, paddingTop: space.md, gap: space.sm },
}));
