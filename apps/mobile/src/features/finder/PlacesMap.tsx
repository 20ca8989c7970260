import { boxAround, wrapLongitude, type Position } from '@insurance/domain/geo';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { apiOrigin } from '../../platform/installation';
import type { Pin, PinMapProps } from '../../platform/map-contract';
import { useDeployment } from '../../services/deployment';
import { Button, space, useReducedMotion, useTheme } from '../../ui';
import { useMapLibrary, type Place } from './queries';
import { useT } from './strings';

const NARROWEST_MI = 2;

interface PlacesMapProps {
  origin: Position;
  places: Place[];
  radiusMi: number;
  chosenId: string | undefined;
  height: number;
  onPick: (id: string) => void;
  onSearchAt: (center: Position) => void;
}

function viewAround(origin: Position, miles: number): PinMapProps['view'] {
  const { west, south, east, north } = boxAround(origin, Math.max(miles, NARROWEST_MI));
  return { bounds: [west, south, east, north] };
}

/** Draws nothing if the map cannot be had, so that the list stands alone. */
export function PlacesMap(props: PlacesMapProps) {
  const { origin, places, radiusMi, chosenId, height } = props;
  const t = useT();
  const { colors, dark } = useTheme();
  const { mapStyleUrl } = useDeployment();
  const animated = !useReducedMotion();
  const { data: library, isError } = useMapLibrary();
  const [hasFailed, setHasFailed] = useState(false);

  const chosen = places.find((place) => place.id === chosenId);
  const reach = places.at(-1)?.distanceMi ?? radiusMi;
  // The map moves whenever this changes, so it must not change while someone only pans.
  const view = useMemo(
    (): PinMapProps['view'] =>
      chosen ? { center: [chosen.lng, chosen.lat] } : viewAround(origin, reach),
    [chosen, origin, reach],
  );
  const [moved, setMoved] = useState<{ from: typeof view; to: Position }>();

  if (isError || hasFailed) return null;
  const pins: Pin[] = [
    { ...origin, id: '', role: 'origin' },
    ...places.map((place): Pin => ({ ...place, role: place === chosen ? 'chosen' : 'place' })),
  ];
  const styleUrl = mapStyleUrl ?? `${apiOrigin}/api/v1/map/style?scheme=${dark ? 'dark' : 'light'}`;

  return (
    <View style={{ height, backgroundColor: colors.neutralSoft }}>
      {library && (
        <library.PinMap
          key={String(dark)}
          styleUrl={styleUrl}
          pins={pins}
          colors={{
            origin: colors.info,
            place: colors.accent,
            chosen: colors.ink,
            edge: colors.surface,
          }}
          view={view}
          animated={animated}
          labels={{
            map: t('map.name'),
            zoomIn: t('map.zoomIn'),
            zoomOut: t('map.zoomOut'),
            credits: t('map.credits'),
          }}
          onPick={props.onPick}
          onMove={({ lat, lng }) => setMoved({ from: view, to: { lat, lng: wrapLongitude(lng) } })}
          onFail={() => setHasFailed(true)}
        />
      )}
      {moved?.from === view && (
        <View style={styles.overMap}>
          <Button
            compact
            kind="secondary"
            label={t('map.searchHere')}
            onPress={() => {
              setMoved(undefined);
              props.onSearchAt(moved.to);
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overMap: { position: 'absolute', top: space.sm, left: space.sm, maxWidth: '80%' },
});
