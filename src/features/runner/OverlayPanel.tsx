import React from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {darkColors, radius, spacing} from '../../config/designTokens';
import {ThemeProvider} from '../../shared/providers/ThemeProvider';

/** A dark panel in the middle of a full-screen test. Touches pass through it. */
export function OverlayPanel({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.panel}>
        <ThemeProvider preference="dark">{children}</ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  panel: {
    width: '74%',
    alignItems: 'center',
    gap: 6,
    padding: spacing.lg,
    borderRadius: radius.hero,
    // Slightly translucent, so that unpainted cells show through.
    backgroundColor: `${darkColors.background}E0`,
  },
});
