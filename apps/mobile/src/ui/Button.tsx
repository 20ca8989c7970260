import { ActivityIndicator, StyleSheet } from 'react-native';
import { singleTap } from '../platform/double-tap';
import { Icon, type Glyph } from './Icon';
import { Keyline } from './Sign';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTheme, type Color } from './theme';
import { radius, space } from './tokens';

interface Finish {
  ink: Color;
  fill?: Color;
  edge?: Color;
  keyline?: boolean;
}

const FINISHES = {
  primary: { ink: 'onSign', fill: 'sign', keyline: true },
  caution: { ink: 'onCaution', fill: 'caution', keyline: true },
  secondary: { ink: 'accent', fill: 'surface', edge: 'lineStrong' },
  danger: { ink: 'danger', fill: 'surface', edge: 'danger' },
  plain: { ink: 'accent' },
} satisfies Record<string, Finish>;

function finishOf(kind: keyof typeof FINISHES, disabled?: boolean): Finish {
  if (!disabled) return FINISHES[kind];
  return kind === 'plain' ? { ink: 'inkMuted' } : { ink: 'inkMuted', fill: 'neutralSoft' };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof FINISHES;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps its label and the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  /** As wide as its label, where a button is otherwise as wide as its parent. */
  compact?: boolean;
  /** Tells apart buttons of one label. It has to contain the label. */
  'aria-label'?: string;
  role?: 'button' | 'link';
}

export function Button(props: ButtonProps) {
  const { label, kind = 'primary', icon, busy, disabled, compact } = props;
  const { colors } = useTheme();
  const { ink, fill, edge, keyline } = finishOf(kind, disabled);

  return (
    <Tappable
      role={props.role}
      aria-label={props['aria-label']}
      aria-busy={busy}
      disabled={disabled}
      {...singleTap(() => !busy && props.onPress())}
      style={[
        styles.button,
        compact ? styles.compact : kind !== 'plain' && styles.tall,
        kind === 'plain' && styles.plain,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1.5, borderColor: colors[edge] },
      ]}
    >
      {keyline && <Keyline color={ink} corner={radius.control} />}
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon as={icon} size={20} color={ink} />}
      <Text variant="action" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: Glyph;
  color?: Color;
}

export function IconButton({ label, icon, color = 'accent', ...props }: IconButtonProps) {
  return (
    <Tappable {...props} aria-label={label} style={styles.iconButton}>
      <Icon as={icon} size={24} color={props.disabled ? 'lineStrong' : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  tall: { minHeight: 54 },
  compact: { alignSelf: 'flex-start', maxWidth: '100%' },
  plain: { paddingHorizontal: 0 },
  // Overpass sits high on its line.
  label: { flexShrink: 1, paddingTop: 3 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
