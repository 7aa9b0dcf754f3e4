import type {LucideIcon} from 'lucide-react-native';
import React, {useContext} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {fixedColors, radius, sizes, spacing} from '../../config/designTokens';
import type {ThemeColors, Tone} from '../../config/designTokens';
import {MIN_DOUBLE_TAP_INTERVAL_MS} from '../../config/interaction';
import {RestartGuardContext} from '../hooks/useDoubleTapGuard';
import {useTheme} from '../providers/ThemeProvider';
import {AppText} from './AppText';
import {SpringPressable} from './SpringPressable';

/** `inverse` is for use on the brand colour. */
type ButtonVariant = 'solid' | 'tinted' | 'outline' | 'text' | 'inverse';

export interface ButtonProps {
  label: string;
  /** The double-tap guard restarts when a returned promise settles. */
  onPress: () => void | Promise<void>;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'accent',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): React.JSX.Element {
  const {colors} = useTheme();
  const restartGuard = useContext(RestartGuardContext);
  const {color, ...surfaceColors} = isDisabled
    ? getButtonColors(colors, variant === 'text' ? 'text' : 'tinted', 'neutral')
    : getButtonColors(colors, variant, tone);
  // Stable, so that a new `onPress` alone does not render the animated pressable again.
  const handlePress = useLatestCallback(async () => {
    // A write that ends before a second tap can start needs no guard of its own.
    const timer = setTimeout(restartGuard, MIN_DOUBLE_TAP_INTERVAL_MS);
    await onPress();
    clearTimeout(timer);
    restartGuard();
  });
  return (
    <SpringPressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        surfaceColors,
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && Icon && <Icon color={color} size={20} />}
      <AppText variant="button" isCentered style={[styles.label, {color}]}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon color={color} size={20} />}
    </SpringPressable>
  );
}

function getButtonColors(
  colors: ThemeColors,
  variant: ButtonVariant,
  tone: Tone,
): {color: string; backgroundColor?: string; borderColor?: string} {
  switch (variant) {
    case 'solid':
      return {color: colors.onAccent, backgroundColor: colors[tone]};
    case 'tinted':
      return {color: colors[tone], backgroundColor: colors[`${tone}Tint`]};
    case 'outline':
      return {
        color: tone === 'accent' ? colors.text : colors[tone],
        backgroundColor: colors.surface,
        borderColor: colors.border,
      };
    case 'text':
      return {color: colors[tone]};
    case 'inverse':
      return {color: fixedColors.brand, backgroundColor: fixedColors.onBrand};
  }
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    // Narrow, so that two buttons with icons share a row at the largest font scale.
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  textButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
  },
  label: {flexShrink: 1},
});
