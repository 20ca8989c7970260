import { useRef, useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from './theme';
import { column, space } from './tokens';

/** In a lower window, measured in lines of text, a fixed footer would leave no room to read. */
const LOWEST_WITH_FIXED_FOOTER = 460;

interface ScreenProps {
  children: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a long list, a map or a PDF. */
  fill?: boolean;
  /** Lets a phone pull down to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** Stands under the header for the frame in which a screen is arriving. */
export function BlankScreen() {
  return <View role="main" aria-busy style={useStyles().screen} />;
}

/** Everything under the header: it scrolls, and keeps clear of the keyboard and the home bar. */
export function Screen({ children, footer, fill, onRefresh, scrollRef }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const [refreshing, setRefreshing] = useState(false);

  const footerIsFixed = Boolean(footer) && (fill || height / fontScale >= LOWEST_WITH_FIXED_FOOTER);
  const endPadding = { paddingBottom: space.xl + (footerIsFixed ? 0 : insets.bottom) };

  function refresh() {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return (
    <View
      ref={frame}
      role="main"
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.grow}>
        {fill ? (
          <View style={[column, styles.grow]}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, endPadding]}
            refreshControl={
              onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />
            }
          >
            {children}
            {footer && !footerIsFixed && <View style={styles.actions}>{footer}</View>}
          </ScrollView>
        )}
        {footerIsFixed && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
            <View style={[styles.actions, styles.footerColumn]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  grow: { flex: 1 },
  content: { ...column, flexGrow: 1, padding: space.lg, gap: space.lg },
  actions: { gap: space.sm },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  footerColumn: { ...column, paddingHorizontal: space.lg },
}));
