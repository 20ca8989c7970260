import { ApiError } from '@insurance/api-client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from './announcement';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Notice } from './Notice';
import { Keyline } from './Sign';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { radius, space } from './tokens';
import { useWording } from './wording';

export const isOffline = (error: unknown) =>
  error instanceof ApiError && error.failure === 'unreachable';

const MARKERS = {
  neutral: { fill: 'surface', ink: 'inkMuted' },
  success: { fill: 'sign', ink: 'onSign' },
  warning: { fill: 'caution', ink: 'onCaution' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
} as const;

interface OutcomeProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: keyof typeof MARKERS;
  /** What to do next. */
  children?: ReactNode;
}

/** A small sign over a few words: an empty list, a failure, or how a request ended. */
export function Outcome({ icon, title, message, tone = 'neutral', children }: OutcomeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, ink } = MARKERS[tone];
  const role = tone === 'danger' ? 'alert' : 'status';
  useAnnouncement([title, message].filter(Boolean).join('. '), role);

  return (
    <Stack gap="lg" style={styles.state}>
      <View style={[styles.marker, { backgroundColor: colors[fill] }]}>
        <Keyline color={ink} />
        <Icon as={icon} size={32} color={ink} />
      </View>
      <Stack role={role} gap="xs">
        <Text variant={tone === 'neutral' ? 'heading' : 'title'} center>
          {title}
        </Text>
        {message ? (
          <Text color="inkMuted" center>
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

export function Loading({ label }: { label?: string }) {
  const { t } = useWording();
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <Stack align="center" style={styles.state}>
      <ActivityIndicator
        accessible
        size="large"
        color={colors.accent}
        aria-label={label ?? t('loading')}
      />
      {label ? (
        <Text color="inkMuted" center>
          {label}
        </Text>
      ) : null}
    </Stack>
  );
}

interface FailureProps {
  error: unknown;
  onRetry?: () => void;
}

/** In place of content that could not be loaded. */
export function ErrorState({ error, onRetry }: FailureProps) {
  const { t, describeError } = useWording();
  const offline = isOffline(error);
  return (
    <Outcome
      icon={offline ? WifiOff : CircleAlert}
      title={offline ? t('offline') : t('notLoaded')}
      message={offline ? t('offlineHelp') : describeError(error)}
    >
      {onRetry && <Button kind="secondary" label={t('tryAgain')} onPress={onRetry} />}
    </Outcome>
  );
}

/** Beside a form or a button whose action failed. With no error it shows nothing. */
export function ErrorNotice({ error, onRetry }: FailureProps) {
  const { t, describeError } = useWording();
  if (!error) return null;

  const retry = onRetry && <Button kind="secondary" label={t('tryAgain')} onPress={onRetry} />;
  if (isOffline(error)) return <OfflineNotice>{retry}</OfflineNotice>;
  return (
    <Notice tone="danger" message={describeError(error)}>
      {retry}
    </Notice>
  );
}

export function OfflineNotice({ message, children }: { message?: string; children?: ReactNode }) {
  const { t } = useWording();
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('offline')}
      message={message ?? t('offlineHelp')}
    >
      {children}
    </Notice>
  );
}

const useStyles = makeStyles(() => ({
  state: { paddingTop: space.lg, paddingBottom: space.sm },
  marker: {
    width: 68,
    height: 68,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.plate,
  },
}));
