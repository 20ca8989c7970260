import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type Color } from './theme';
import { typeScale } from './tokens';
import { useSpokenLocale } from './wording';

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
      style={[variants[variant], { color: colors[color] }, center && styles.center, style]}
    />
  );
}

/** The header holds a screen's one heading of level 1. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ center: { textAlign: 'center' } });
