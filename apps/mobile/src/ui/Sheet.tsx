import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useCramped } from './large-text';
import { useReducedMotion } from './motion';
import { Heading } from './Text';
import { makeStyles } from './theme';
import { column, radius, space } from './tokens';
import { useWording } from './wording';

/** True inside a screen that the lock hides. A modal floats above the lock, so it must hide too. */
export const ConcealedContext = createContext(false);

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Takes the window's height, with no scrolling or padding, for content that handles its own touches. */
  fill?: boolean;
}

/** A dialog: at the bottom of a phone, under the thumb, and in the middle of a wide window. */
export function Sheet({ visible, ...props }: SheetProps) {
  const concealed = use(ConcealedContext);
  return visible && !concealed ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children, footer, fill }: Omit<SheetProps, 'visible'>) {
  const { t } = useWording();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const wide = useWindowDimensions().width > column.maxWidth;
  // Under a long title, fixed buttons in large text would leave no room to read the question.
  const footerScrolls = useCramped() && !fill;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            wide && styles.floating,
            fill && styles.tall,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.top}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton icon={X} label={t('close')} color="inkMuted" onPress={onClose} />
          </View>
          {fill ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
              {footer && footerScrolls && <View style={styles.actions}>{footer}</View>}
            </ScrollView>
          )}
          {footer && !footerScrolls && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.plate,
    borderTopRightRadius: radius.plate,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  floating: { borderRadius: radius.plate, marginBottom: space.xl },
  tall: { flex: 1 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: { flex: 1, paddingTop: space.sm + 3, paddingBottom: space.sm },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
  actions: { gap: space.sm },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
}));
