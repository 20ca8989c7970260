import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type Color } from './theme';

/** Import each by itself, since Metro keeps all of a package: `lucide-react-native/icons/car`. */
export type Glyph = LucideIcon;

interface IconProps {
  as: Glyph;
  size?: number;
  color?: Color;
}

/** Screen readers skip it: the text or the label beside it carries the meaning. */
export function Icon({ as: Drawing, size = 22, color = 'ink' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} />
    </View>
  );
}
