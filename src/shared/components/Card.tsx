import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {radius, spacing} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {useThemedStyles} from '../theme/useThemedStyles';

export function Card({style, ...viewProps}: ViewProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
}
