import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from './large-text';
import { space } from './tokens';

/** Buttons of equal width in a row, or one under the other when text is large. */
export function SideBySide({ children }: { children: ReactNode }) {
  const cramped = useCramped();
  return (
    <View style={[styles.all, !cramped && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={!cramped && styles.share}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
});
