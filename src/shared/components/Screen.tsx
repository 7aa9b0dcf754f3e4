import React, {useRef} from 'react';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {
  RestartGuardContext,
  useDoubleTapGuard,
} from '../hooks/useDoubleTapGuard';
import {useScrollToFocusedInput} from '../hooks/useScrollToFocusedInput';
import {useThemedStyles} from '../theme/useThemedStyles';

interface ScreenProps {
  header?: ReactNode;
  /** Actions that stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Scrolls to the end when the content grows, to show a result that arrived there. */
  isPinnedToEnd?: boolean;
  /** A change remounts `children` at the top of the scroll view, and keeps the header and footer. */
  contentKey?: string;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and scrolling. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isPinnedToEnd = false,
  contentKey,
  children,
}: ScreenProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {pointerEvents, restartGuard} = useDoubleTapGuard(contentKey);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useScrollToFocusedInput(scrollRef, contentRef);
  const bottomPadding = Math.max(insets.bottom, spacing.md);

  return (
    // Edge-to-edge Android does not resize the window, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.sm - bottomPadding}
      style={[styles.screen, {paddingTop: insets.top, pointerEvents}]}>
      <RestartGuardContext value={restartGuard}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            key={contentKey}
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            onContentSizeChange={() =>
              isPinnedToEnd && scrollRef.current?.scrollToEnd()
            }
            contentContainerStyle={styles.scrollContainer}>
            <View
              ref={contentRef}
              style={[
                styles.content,
                !footer && {paddingBottom: bottomPadding + spacing.md},
              ]}>
              {children}
            </View>
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View style={[styles.footer, {paddingBottom: bottomPadding}]}>
            {footer}
          </View>
        ) : null}
      </RestartGuardContext>
    </KeyboardAvoidingView>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    header: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    scrollContainer: {flexGrow: 1},
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
    footer: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
    },
  });
}
