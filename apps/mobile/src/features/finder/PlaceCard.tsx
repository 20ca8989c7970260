import Navigation from 'lucide-react-native/icons/navigation';
import { memo } from 'react';
import { Linking, View } from 'react-native';
import { directionsUrl } from '../../platform/directions';
import {
  Button,
  CallButton,
  Inline,
  makeStyles,
  radius,
  space,
  Stack,
  Tappable,
  Text,
  useCramped,
} from '../../ui';
import type { Place } from './queries';
import { useT } from './strings';

interface PlaceCardProps {
  place: Place;
  isChosen: boolean;
  onToggle: (id: string) => void;
  /** Told where in the list the card lies, once it has opened. */
  onOpened: (top: number) => void;
}

/** Its details open in place, so that the map stays in view. The other cards are not redrawn. */
export const PlaceCard = memo(function PlaceCard({
  place,
  isChosen,
  onToggle,
  onOpened,
}: PlaceCardProps) {
  const t = useT();
  const styles = useStyles();
  const cramped = useCramped();
  const { name, phone } = place;

  return (
    <View
      onLayout={({ nativeEvent }) => isChosen && onOpened(nativeEvent.layout.y)}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <Tappable
        aria-expanded={isChosen}
        onPress={() => onToggle(place.id)}
        style={[styles.summary, !cramped && styles.inRow]}
      >
        <Stack grow={!cramped} gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="inkMuted">
            {place.addressText}
          </Text>
        </Stack>
        <Text variant="action" color="accent">
          {t('miles', { miles: place.distanceMi.toFixed(1) })}
        </Text>
      </Tappable>
      {isChosen && (
        <Stack gap="sm" style={styles.details}>
          <Text selectable>{phone}</Text>
          <Inline wrap gap="sm">
            <View style={styles.action}>
              <CallButton
                kind="primary"
                phone={phone}
                label={t('call')}
                aria-label={t('callPlace', { name })}
              />
            </View>
            <View style={styles.action}>
              <Button
                kind="secondary"
                role="link"
                icon={Navigation}
                label={t('directions')}
                aria-label={t('directionsTo', { name })}
                onPress={() => void Linking.openURL(directionsUrl(place))}
              />
            </View>
          </Inline>
        </Stack>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: radius.plate,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent },
  summary: { columnGap: space.md, padding: space.md, borderRadius: radius.plate },
  inRow: { flexDirection: 'row' },
  details: { paddingHorizontal: space.md, paddingBottom: space.md },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
