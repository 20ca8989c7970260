import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Field } from './Field';
import { Icon } from './Icon';
import { useCramped } from './large-text';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

export interface OnOffProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  error?: string;
}

/** The words of a choice, beside its mark. */
export function ChoiceWords({ label, detail, disabled }: Omit<OnOffProps, 'value' | 'onChange'>) {
  return (
    <Stack grow gap="none">
      <Text variant={detail ? 'strong' : 'body'} color={disabled ? 'inkMuted' : 'ink'}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color="inkMuted">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

export function Checkbox({ value, onChange, error, ...words }: OnOffProps) {
  const styles = useStyles();
  return (
    <Field error={error}>
      {(describedBy) => (
        <Tappable
          role="checkbox"
          aria-checked={value}
          aria-describedby={describedBy}
          disabled={words.disabled}
          onPress={() => onChange(!value)}
          style={styles.row}
        >
          <View style={[styles.box, value && styles.on]}>
            {value && <Icon as={Check} size={20} color="onAccent" />}
          </View>
          <ChoiceWords {...words} />
        </Tappable>
      )}
    </Field>
  );
}

/** For a setting that takes effect at once. The whole row is the switch. */
export function Toggle({ value, onChange, error, ...words }: OnOffProps) {
  const styles = useStyles();
  const cramped = useCramped();
  return (
    <Field error={error}>
      {(describedBy) => (
        <Tappable
          role="switch"
          aria-checked={value}
          aria-describedby={describedBy}
          disabled={words.disabled}
          onPress={() => onChange(!value)}
          style={[styles.row, cramped && styles.wrapped]}
        >
          <View style={cramped ? styles.ownLine : styles.sharedLine}>
            <ChoiceWords {...words} />
          </View>
          <View style={[styles.track, value && styles.on, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]}>
              {value && <Icon as={Check} size={16} color="accent" />}
            </View>
          </View>
        </Tappable>
      )}
    </Field>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  wrapped: { flexWrap: 'wrap' },
  ownLine: { flexDirection: 'row', width: '100%' },
  sharedLine: { flexDirection: 'row', flex: 1 },
  box: {
    ...centred,
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: radius.badge,
    borderColor: colors.lineStrong,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
  track: {
    width: 52,
    padding: 2,
    borderWidth: 2,
    borderRadius: 16,
    borderColor: colors.lineStrong,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    ...centred,
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.lineStrong,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
