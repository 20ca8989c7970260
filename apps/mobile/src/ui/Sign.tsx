import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme, type Color } from './theme';
import { radius, space } from './tokens';

const INSET = 3;

/** The line that a road sign has just inside its edge. It fills its parent. */
export function Keyline({ color, corner = radius.plate }: { color: Color; corner?: number }) {
  const { colors } = useTheme();
  const line = { borderColor: colors[color], borderRadius: corner - INSET };
  return <View style={[styles.keyline, line]} />;
}

/** A panel in the brand's colour. Text and icons on it take the colour `onSign`. */
export function Sign({ style, children, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View {...props} style={[styles.sign, { backgroundColor: colors.sign }, style]}>
      <Keyline color="onSign" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { borderRadius: radius.plate, padding: space.lg + INSET, gap: space.sm },
  keyline: {
    position: 'absolute',
    top: INSET,
    right: INSET,
    bottom: INSET,
    left: INSET,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});
