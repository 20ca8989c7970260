import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from './announcement';
import { Icon, type Glyph } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { radius, space, type Tone } from './tokens';
import { toneIcons } from './tone-icons';
import { useWording } from './wording';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: Glyph;
  /** For a note that is always there. Others are announced when they appear. */
  quiet?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, icon, quiet, children }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const role = tone === 'danger' ? 'alert' : 'status';
  useAnnouncement(quiet ? undefined : [title, message].filter(Boolean).join('. '), role);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Inline role={quiet ? undefined : role} align="flex-start">
        <Icon as={icon ?? toneIcons[tone]} color={tone} />
        <Stack grow gap="none">
          {title ? (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text>{message}</Text> : null}
        </Stack>
      </Inline>
      {children}
    </View>
  );
}

/** What only the demo shows, such as a sign-in to try. Its dashes set it apart from the product. */
export function DemoHint({ message, children }: { message: string; children?: ReactNode }) {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles.demo]}>
      <Inline gap="sm" align="flex-start">
        <Icon as={FlaskConical} size={18} color="inkMuted" />
        <Text variant="caption" color="inkMuted" style={styles.grow}>
          <Text variant="label">{t('demo')}</Text> {message}
        </Text>
      </Inline>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: { padding: space.md, gap: space.md, borderRadius: radius.control },
  demo: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.lineStrong },
  grow: { flex: 1 },
}));
