import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { singleTap } from '../platform/double-tap';
import { Icon, type Glyph } from './Icon';
import { useCramped } from './large-text';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space } from './tokens';

interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** A short text at the end, such as an amount or a distance. */
  value?: string;
  /** Stands beside the text, or under it where there is no room. */
  badge?: ReactNode;
  /** Stands under the text. */
  children?: ReactNode;
  /** Stands at the end, in place of the chevron. It may be a button only if the row is not one. */
  trailing?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  'aria-label'?: string;
}

/** One line of a `List`. */
export function Row({ title, detail, icon, value, trailing, onPress, danger, ...props }: RowProps) {
  const cramped = useCramped();
  const content = (
    <>
      {icon && !cramped && <Icon as={icon} color={danger ? 'danger' : 'accent'} />}
      <Stack grow gap="none">
        <View style={styles.words}>
          <View style={styles.wraps}>
            <Text variant="strong" color={danger ? 'danger' : 'ink'}>
              {title}
            </Text>
            {detail ? (
              <Text variant="caption" color="inkMuted">
                {detail}
              </Text>
            ) : null}
          </View>
          {props.badge ? <View style={styles.wraps}>{props.badge}</View> : null}
        </View>
        {value && cramped ? <Text>{value}</Text> : null}
        {props.children ? <View style={styles.under}>{props.children}</View> : null}
        {trailing && cramped ? trailing : null}
      </Stack>
      {value && !cramped ? <Text style={styles.value}>{value}</Text> : null}
      {trailing && !cramped ? trailing : null}
      {onPress && !trailing && <Icon as={ChevronRight} size={20} color="inkMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable aria-label={props['aria-label']} {...singleTap(onPress)} style={styles.row}>
      {content}
    </Tappable>
  );
}

interface KeyValueProps {
  label: string;
  value: string;
  /** For the line that matters most, such as a total. */
  strong?: boolean;
}

/** A label with its value beside it, or under it where the two do not fit on a line. */
export function KeyValue({ label, value, strong }: KeyValueProps) {
  return (
    <View accessible style={styles.pair}>
      <Text color="inkMuted" style={styles.wraps}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'strong'} selectable style={styles.wraps}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.plate,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  under: { marginTop: space.xs, gap: space.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  wraps: { flexShrink: 1 },
});
