import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing} from '../../config/designTokens';
import type {Tone} from '../../config/designTokens';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../providers/ThemeProvider';
import {AppText} from './AppText';
import {SpringPressable} from './SpringPressable';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: {label: string; onPress: () => void};
  /** Speaks the notice to screen readers; set it for results and errors. */
  isAnnounced?: boolean;
}

export function Notice({
  tone = 'accent',
  icon: Icon = Info,
  title,
  message,
  action,
  isAnnounced = false,
}: NoticeProps): React.JSX.Element {
  const {colors} = useTheme();
  useAnnouncement(
    isAnnounced ? [title, message].filter(Boolean).join('. ') : null,
  );
  return (
    <View style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon color={colors[tone]} size={21} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText>{message}</AppText>
        {action && (
          <SpringPressable
            role="button"
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}>
            <AppText
              variant="bodyStrong"
              color={tone === 'neutral' ? 'accent' : tone}>
              {action.label}
            </AppText>
          </SpringPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  body: {flex: 1, gap: 2},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
