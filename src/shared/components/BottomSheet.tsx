import X from 'lucide-react-native/icons/x';
import React from 'react';
import type {ReactNode, Ref} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fixedColors, radius, spacing} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {
  RestartGuardContext,
  useDoubleTapGuard,
} from '../hooks/useDoubleTapGuard';
import {useThemedStyles} from '../theme/useThemedStyles';
import {AppText} from './AppText';
import {Entrance} from './Entrance';
import {IconButton} from './IconButton';
import {SheetModal} from './SheetModal';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the scrim and the Android back button. */
  onClose: () => void;
  /** Fixes the height ahead of a long list in `DeferredContent`. */
  isFullHeight?: boolean;
  /** Actions that stay below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The sheet behind every dialog. Its children are mounted only while it is visible. */
export function BottomSheet({
  isVisible,
  ...contentProps
}: BottomSheetProps): React.JSX.Element | null {
  if (!isVisible) {
    return null;
  }
  return (
    <SheetModal title={contentProps.title} onClose={contentProps.onClose}>
      <SheetContent {...contentProps} />
    </SheetModal>
  );
}

function SheetContent({
  title,
  onClose,
  isFullHeight = false,
  footer,
  scrollRef,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {pointerEvents, restartGuard} = useDoubleTapGuard();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.container,
        {paddingTop: insets.top + spacing.lg, pointerEvents},
      ]}>
      <Entrance offsetY={0} style={StyleSheet.absoluteFill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.scrim}
        />
      </Entrance>
      <Entrance
        isOpaque
        offsetY={80}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          {paddingBottom: insets.bottom + spacing.md},
        ]}>
        <View style={styles.handle} />
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon={X}
            label="Close"
            variant="plain"
            onPress={onClose}
          />
        </View>
        <RestartGuardContext value={restartGuard}>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </RestartGuardContext>
      </Entrance>
    </KeyboardAvoidingView>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    container: {flex: 1, justifyContent: 'flex-end'},
    scrim: {flex: 1, backgroundColor: fixedColors.scrim},
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.hero,
      borderTopRightRadius: radius.hero,
      backgroundColor: colors.background,
      boxShadow: `0 -1px 0 ${colors.border}`,
    },
    fullHeight: {flex: 1},
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      paddingVertical: spacing.sm,
    },
    title: {flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs},
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
  });
}
