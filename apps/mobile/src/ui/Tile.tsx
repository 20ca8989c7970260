import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { singleTap } from '../platform/double-tap';
import { Icon, type Glyph } from './Icon';
import { Keyline } from './Sign';
import { Inline, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

const INKS = { plate: 'ink', sign: 'onSign', caution: 'onCaution' } as const;

interface TileProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  detail?: string;
  kind?: keyof typeof INKS;
  /** The icon beside the label, for a tile that has a line to itself. */
  wide?: boolean;
}

/** A way to somewhere, drawn as a sign. */
export function Tile({ label, icon, detail, kind = 'plate', wide, onPress }: TileProps) {
  const styles = useStyles();
  const isPlate = kind === 'plate';
  const ink = INKS[kind];
  const glyph = <Icon as={icon} size={isPlate ? 24 : 30} color={isPlate ? 'accent' : ink} />;
  const arrow = !isPlate && <Icon as={ArrowUpRight} size={26} color={ink} />;
  const words = (
    <Stack gap="none" grow={wide}>
      <Text variant={isPlate ? 'action' : 'heading'} color={ink}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color={isPlate ? 'inkMuted' : ink}>
          {detail}
        </Text>
      ) : null}
    </Stack>
  );

  return (
    <Tappable
      aria-label={detail ? `${label}. ${detail}` : label}
      {...singleTap(onPress)}
      style={[styles.tile, styles[kind], !wide && styles.inCell]}
    >
      {!isPlate && <Keyline color={ink} />}
      {wide ? (
        <Inline>
          {glyph}
          {words}
          {arrow}
        </Inline>
      ) : (
        <>
          <Inline spread>
            {glyph}
            {arrow}
          </Inline>
          {words}
        </>
      )}
    </Tappable>
  );
}

/** Tiles in rows of two, or one under the other when text is large. */
export function TileGrid({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={[styles.cell, { minWidth: 128 * fontScale }]}>
            {tile}
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { borderRadius: radius.plate, padding: space.lg, gap: space.sm },
  plate: {
    padding: space.md + 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  sign: { backgroundColor: colors.sign },
  inCell: { flex: 1 },
  caution: { backgroundColor: colors.caution },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexBasis: '40%', flexGrow: 1, flexDirection: 'row' },
}));
