import React from 'react';
import {StyleSheet, View} from 'react-native';
import {darkColors, radius, sizes, spacing} from '../../../config/designTokens';

const ARM_LENGTH = 28;
const STROKE_WIDTH = 3.5;
/** Clears the zoom and torch buttons in the bottom corners. */
const HORIZONTAL_INSET = sizes.touchTarget + spacing.lg;

const CORNER_STYLES = [
  {left: 0, top: 0},
  {right: 0, top: 0, transform: [{rotate: '90deg'}]},
  {right: 0, bottom: 0, transform: [{rotate: '180deg'}]},
  {left: 0, bottom: 0, transform: [{rotate: '270deg'}]},
];

/** Four corners that show where to hold the text. They turn green once it is read. */
export function TargetBrackets({
  isTargetFound,
}: {
  isTargetFound: boolean;
}): React.JSX.Element {
  const borderColor = isTargetFound ? darkColors.pass : darkColors.text;
  return (
    <View aria-hidden style={styles.target}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle, {borderColor}]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: HORIZONTAL_INSET,
    right: HORIZONTAL_INSET,
    top: '20%',
    bottom: '20%',
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: ARM_LENGTH,
    height: ARM_LENGTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopWidth: STROKE_WIDTH,
    borderTopLeftRadius: radius.field,
  },
});
