import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {radius, sizes} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';
import {useThemedStyles} from '../theme/useThemedStyles';
import {SpringPressable} from './SpringPressable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `plain` is a borderless accent icon, for use inside a field or a row. */
  variant?: 'outline' | 'plain';
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outline',
}: IconButtonProps): React.JSX.Element {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const isOutline = variant === 'outline';
  const handlePress = useLatestCallback(() => onPress());
  return (
    <SpringPressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={[styles.button, isOutline && styles.outline]}>
      <Icon color={isOutline ? colors.text : colors.accent} size={22} />
    </SpringPressable>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outline: {
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
}
