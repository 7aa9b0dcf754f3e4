import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {spacing} from '../../config/designTokens';

/** Lays pills out at their own widths, wrapping onto further lines. */
export function PillRow({style, ...viewProps}: ViewProps): React.JSX.Element {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
