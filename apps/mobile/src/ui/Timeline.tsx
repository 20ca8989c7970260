import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { useWording } from './wording';

export interface TimelineStop {
  title: string;
  state: 'done' | 'current' | 'ahead';
  /** When it happened. */
  detail?: string;
  note?: string;
}

/** A road with stops: solid as far as it has been travelled, and dashed from there on. */
export function Timeline({ stops }: { stops: TimelineStop[] }) {
  const { t } = useWording();
  const styles = useStyles();

  return (
    <View role="list">
      {stops.map(({ title, state, detail, note }, index) => {
        const next = stops[index + 1];
        return (
          <View key={index} role="listitem" accessible style={styles.stop}>
            <View style={styles.lane}>
              <View role="img" aria-label={t(`stop.${state}`)} style={[styles.post, styles[state]]}>
                {state === 'done' && <Icon as={Check} size={16} color="onAccent" />}
                {state === 'current' && <View style={styles.here} />}
              </View>
              {next && <Road travelled={next.state !== 'ahead'} />}
            </View>
            <Stack grow gap="none" style={next && styles.words}>
              <Text
                variant={state === 'ahead' ? 'body' : 'strong'}
                color={state === 'ahead' ? 'inkMuted' : 'ink'}
              >
                {title}
              </Text>
              {detail ? (
                <Text variant="caption" color="inkMuted">
                  {detail}
                </Text>
              ) : null}
              {note ? <Text>{note}</Text> : null}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

/** Enough for the longest note. Those that do not fit are cut off. */
const DASH_TOPS = Array.from({ length: 24 }, (_, index) => 3 + index * 11);

function Road({ travelled }: { travelled: boolean }) {
  const styles = useStyles();
  if (travelled) return <View style={styles.travelled} />;
  return (
    <View style={styles.untravelled}>
      {DASH_TOPS.map((top) => (
        <View key={top} style={[styles.dash, { top }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stop: { flexDirection: 'row', gap: space.md },
  lane: { alignItems: 'center' },
  words: { paddingBottom: space.xl },
  post: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { borderColor: colors.accent, backgroundColor: colors.accent },
  current: { borderColor: colors.accent },
  ahead: { borderColor: colors.lineStrong },
  here: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.accent },
  travelled: { flex: 1, width: 3, backgroundColor: colors.accent },
  untravelled: { flex: 1, width: 3, marginBottom: 2, overflow: 'hidden' },
  dash: { position: 'absolute', width: 3, height: 7, backgroundColor: colors.lineStrong },
}));
