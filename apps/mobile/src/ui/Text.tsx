import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type Color } from './theme';
import { typeScale } from './tokens';
import { useSpokenLocale } from './wording';

/** An amount is large already, and one that breaks over two lines is misread. */
const LARGEST_DISPLAY_SCALE = 1.25;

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
      maxFontSizeMultiplier={variant === 'display' ? LARGEST_DISPLAY_SCALE : undefined}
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

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  // In a row, a browser would otherwise let a long word run out of its box.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
});
