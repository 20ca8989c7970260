import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { drawnWhenNear } from '../platform/offscreen';
import { Inline } from './Stack';
import { Heading } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

/** About as many as fill a phone's screen. */
const ROWS_IN_VIEW = 10;

/** A plate with padding, for free content. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.plate, styles.padded, style]} />;
}

/** A plate of rows, with a line between them. */
export function List({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.plate}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          style={[index > 0 && styles.divider, index >= ROWS_IN_VIEW && styles.far]}
        >
          {row}
        </View>
      ))}
    </View>
  );
}

export function Divider({ dashed }: { dashed?: boolean }) {
  const styles = useStyles();
  // iOS dashes a border only if it runs all the way round, so three sides are cut off.
  return (
    <View style={styles.rule}>
      <View style={dashed ? styles.dashes : styles.divider} />
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A small button beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Inline spread wrap gap="none">
        <Heading style={styles.title}>{title}</Heading>
        {action}
      </Inline>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.plate,
    backgroundColor: colors.surface,
  },
  far: drawnWhenNear,
  padded: { padding: space.lg, gap: space.md },
  divider: { borderTopWidth: 1, borderColor: colors.line },
  rule: { height: 1, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.lineStrong },
  section: { gap: space.sm, marginTop: space.sm },
  title: { flexShrink: 1 },
}));
