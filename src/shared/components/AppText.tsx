import React from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import type {ThemeColors} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';
import {getMaxFontScale, typography} from '../theme/typography';
import type {TextVariant} from '../theme/typography';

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
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      {...textProps}
      style={[
        variantStyles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({centered: {textAlign: 'center'}});
