import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {radius, spacing} from '../../config/designTokens';
import type {Tone} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';
import {AppText} from './AppText';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  tone = 'accent',
  icon: Icon,
  style,
}: PillProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.pill, {backgroundColor: colors[`${tone}Tint`]}, style]}>
      {Icon && <Icon color={colors[tone]} size={14} strokeWidth={2.5} />}
      <AppText variant="pill" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.button,
  },
  label: {flexShrink: 1},
});
