import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from './tokens';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that is left in a row, and lets long text wrap. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...props }: StackProps) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and the last child to the two ends. */
  spread?: boolean;
}

export function Inline({ wrap, spread, style, ...props }: InlineProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <Stack align="center" {...props} style={[layout, style]} />;
}
