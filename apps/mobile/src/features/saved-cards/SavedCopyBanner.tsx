import { dateIn } from '@insurance/domain/dates';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useFormat } from '../../services/i18n';
import { Icon, Inline, makeStyles, radius, space, Text, useAnnouncement } from '../../ui';
import { useT } from './strings';

/** Slimmer than a notice, since it stands between the top of the screen and the card. */
export function SavedCopyBanner({ updatedAt }: { updatedAt: string | number }) {
  const t = useT();
  const styles = useStyles();
  const date = useFormat().date(dateIn(undefined, new Date(updatedAt)));
  const message = t('savedCopy', { date });
  useAnnouncement(message);

  return (
    <Inline role="status" gap="xs" style={styles.banner}>
      <Icon as={Smartphone} size={16} color="neutral" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: { padding: space.sm, borderRadius: radius.control, backgroundColor: colors.neutralSoft },
  message: { flex: 1 },
}));
