import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {ThemeColors} from '../../config/designTokens';
import {useThemedStyles} from '../theme/useThemedStyles';
import {Logo} from './Logo';

/** Continues the native launch screen while storage opens. */
export function LaunchScreen(): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening OnceOver"
      style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
}
