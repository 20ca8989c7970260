import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useLargestScale } from './large-text';
import { useTheme, type Color } from './theme';
import { typeScale } from './tokens';
import { useSpokenLocale } from './wording';

/** The padding of a screen and of a sign on it, on both sides. */
const AROUND_A_FIGURE = 70;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'ink', center, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const locale = useSpokenLocale();
  return (
    <NativeText
      accessibilityLanguage={locale}
      {...props}
      style={[
        styles.text,
        variants[variant],
        { color: colors[color] },
        center && styles.center,
        style,
      ]}
    />
  );
}

/** The header holds a screen's one heading of level 1. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}

/** An amount, a time or a reference, in the largest type. */
export function LargeFigure(props: TextProps & { children: string }) {
  const largest = useLargestScale(props.children, typeScale.display.fontSize, AROUND_A_FIGURE);
  return <Text variant="display" maxFontSizeMultiplier={largest} {...props} />;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  // In a row, a browser would otherwise let a long word run out of its box.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
});
