import { View } from 'react-native';
import { useAnnouncement } from './announcement';
import { Inline, Stack } from './Stack';
import { Heading, Text } from './Text';
import { makeStyles } from './theme';
import { useWording } from './wording';

interface StepsProps {
  /** Counted from 1. */
  current: number;
  total: number;
  title: string;
}

/** Where a wizard stands, as the dashes of a lane line, and the question of this step. */
export function Steps({ current, total, title }: StepsProps) {
  const { t } = useWording();
  const styles = useStyles();
  const position = t('step', { current, total });
  useAnnouncement(`${position}. ${title}`);

  return (
    <Stack>
      <Inline aria-hidden gap="sm">
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.dash, index < current && styles.passed]} />
        ))}
      </Inline>
      <Stack gap="none">
        <Text variant="label" color="inkMuted">
          {position}
        </Text>
        <Heading variant="title">{title}</Heading>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dash: { flex: 1, height: 6, borderRadius: 1, backgroundColor: colors.line },
  passed: { backgroundColor: colors.accent },
}));
