import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useCall } from './CallButton';
import { useLargestScale } from './large-text';
import { Heading } from './Text';
import { makeStyles } from './theme';
import { column, space, TOUCH_TARGET, typeScale } from './tokens';
import { useWording } from './wording';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** The number that the phone button calls. */
  phone?: string;
}

export function Header({ title, onBack, phone }: HeaderProps) {
  const { t } = useWording();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const call = useCall();
  const buttons = [onBack, phone].filter(Boolean).length;
  const margins = buttons * TOUCH_TARGET + space.xl;
  const largest = useLargestScale(title, typeScale.heading.fontSize, margins);
  const safe = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="banner" style={[styles.header, safe]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon={ArrowLeft} label={t('back')} color="onSign" onPress={onBack} />
        )}
        <Heading
          level={1}
          color="onSign"
          maxFontSizeMultiplier={largest}
          style={[styles.title, !onBack && styles.first]}
        >
          {title}
        </Heading>
        {phone && (
          <IconButton
            icon={Phone}
            label={t('callUs', { phone })}
            color="onSign"
            onPress={() => call(phone)}
          />
        )}
      </View>
      <View style={styles.keyline} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.sign },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingTop: space.sm + 3, paddingBottom: space.sm },
  first: { paddingLeft: space.md },
  keyline: { height: 1.5, marginBottom: 3, backgroundColor: colors.onSign },
}));
