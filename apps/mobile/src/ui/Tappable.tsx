import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { pressOnSpace } from '../platform/keyboard';
import { TOUCH_TARGET } from './tokens';
import { useSpokenLocale } from './wording';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: ViewProps['style'];
}

/** The root of every control: big enough for a thumb, and dimmed while it is pressed. */
export function Tappable({ role = 'button', style, onPress, disabled, ...props }: TappableProps) {
  const isChoice = role === 'checkbox' || role === 'radio' || role === 'switch';
  const locale = useSpokenLocale();
  return (
    <Pressable
      accessibilityLanguage={locale}
      {...props}
      {...(isChoice && !disabled && pressOnSpace(onPress))}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise search every open screen for a place to put the caret, at each tap.
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
  pressed: { opacity: 0.7 },
});
