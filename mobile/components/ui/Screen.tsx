import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, tint } from '@/constants/theme';
import { useCommonText } from '@/locales/common';
import { useIsOnline } from '@/services/connectivity';
import { useFocusedFieldInView } from './focusedField';
import { RefreshScope, usePullToRefresh } from './Refresh';
import { Text } from './Text';

interface Props {
  /** A `TabHeader` or `StackHeader`, and whatever else stays above the content. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a list or a map, which fills the screen and brings its own gutter. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, the offline line and a scrolling column. */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}: Props): ReactElement {
  const t = useCommonText();
  const insets = useSafeAreaInsets();
  const online = useIsOnline();
  const refreshControl = usePullToRefresh(onRefresh);
  const ownScrollRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownScrollRef;
  const fieldInView = useFocusedFieldInView(scroller);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {/* Android draws edge to edge and no longer resizes the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!online && (
          <Text role="status" variant="caption" color="amber" centered style={styles.offline}>
            {t('offline')}
          </Text>
        )}
        <RefreshScope reload={onRefresh}>
          {header}
          {scroll ? (
            <ScrollView
              ref={scroller}
              contentContainerStyle={styles.content}
              // Arrow keys can then scroll a screen that holds no control.
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              {...fieldInView}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
        </RefreshScope>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  offline: { padding: space.xs, backgroundColor: tint('amber') },
  content: {
    flexGrow: 1,
    gap: space.between,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.between,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
