import React from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import type {ThemeColors} from '../../config/designTokens';
import {getMaxFontScale, typography} from '../theme/typography';
import type {TextVariant} from '../theme/typography';
import {useThemedStyles} from '../theme/useThemedStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const colorStyles = useThemedStyles(createColorStyles);
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

function createColorStyles(colors: ThemeColors) {
  return StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, {color}]),
    ),
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({centered: {textAlign: 'center'}});
