import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useId, type ReactNode } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';
import { useAnnouncement } from './announcement';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, typeScale } from './tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface FrameProps extends Partial<FieldProps> {
  /** Gets the ids of the hint and the error, for the control's `aria-describedby`. */
  children: (describedBy: string | undefined) => ReactNode;
}

/** A label over a control, and a hint and an error under it. */
export function Field({ label, hint, error, children }: FrameProps) {
  const id = useId();
  const describedBy = [error && `${id}error`, hint && `${id}hint`].filter(Boolean).join(' ');
  useAnnouncement(error, 'alert');

  return (
    <Stack gap="xs">
      {label ? <Text variant="label">{label}</Text> : null}
      {children(describedBy || undefined)}
      {error ? (
        <Inline id={`${id}error`} role="alert" gap="xs" align="flex-start">
          <Icon as={CircleAlert} size={18} color="danger" />
          <Text variant="label" color="danger" style={{ flex: 1 }}>
            {error}
          </Text>
        </Inline>
      ) : null}
      {hint ? (
        <Text id={`${id}hint`} variant="caption" color="inkMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The box and the text of whatever is typed in or picked from. */
export function useInputStyles(error: string | undefined) {
  const { colors } = useTheme();
  const box = {
    minHeight: 52,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderStyle: 'solid',
    borderRadius: radius.control,
    borderColor: error ? colors.danger : colors.lineStrong,
    backgroundColor: colors.surface,
  } satisfies ViewStyle;
  const text: TextStyle = { fontSize: typeScale.body.fontSize + 1, color: colors.ink };
  return { box, text };
}
