import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {chartColors, spacing} from '../../../../config/designTokens';
import type {ThemeColors} from '../../../../config/designTokens';
import {ROTATION} from '../../../../config/sensors';
import type {Axis, Vector} from '../../../../domain/sensors/types';
import {AppText} from '../../../../shared/components/AppText';
import {ProgressRing} from '../../../../shared/components/ProgressRing';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {useThemedStyles} from '../../../../shared/theme/useThemedStyles';
import {useGaugeSize} from '../sensors/useGaugeSize';

const SIZE = 72;
const COMPACT_SIZE = 56;
const LABELS: Record<Axis, string> = {x: 'Tip', y: 'Roll', z: 'Spin'};

/** The angle at which the drawn phone shows its movement before the user starts. */
const HINT_ANGLE_DEG = 24;

interface RotationDialProps {
  axis: Axis;
  spanDeg: number;
  hasPassed: boolean;
  rotationDeg: SharedValue<Vector>;
}

/** A ring that fills with the rotation about `axis`, around a phone that follows it. */
export function RotationDial({
  axis,
  spanDeg,
  hasPassed,
  rotationDeg,
}: RotationDialProps): React.JSX.Element {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const size = useGaugeSize(SIZE, COMPACT_SIZE);
  const progress = hasPassed
    ? 1
    : Math.min(Math.floor(spanDeg) / ROTATION.promptAngleDeg, 1);
  const phoneStyle = useAnimatedStyle(() => {
    // Screen coordinates point y down, which reverses rotations about x and z.
    const angle = `${HINT_ANGLE_DEG + (axis === 'y' ? 1 : -1) * rotationDeg.value[axis]}deg`;
    const rotations = {
      x: {rotateX: angle},
      y: {rotateY: angle},
      z: {rotateZ: angle},
    };
    return {transform: [{perspective: 60}, rotations[axis]]};
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={LABELS[axis]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * progress)}
      style={styles.dial}>
      <ProgressRing
        progress={progress}
        color={progress === 1 ? chartColors.pass : colors.accent}
        size={size}
        strokeWidth={Math.floor(size / 10)}>
        <Animated.View style={[styles.phone, phoneStyle]}>
          <View style={styles.earpiece} />
        </Animated.View>
      </ProgressRing>
      <AppText variant="caption" color="secondaryText">
        {LABELS[axis]}
      </AppText>
    </View>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    dial: {alignItems: 'center', gap: spacing.xs},
    phone: {
      width: 21,
      height: 34,
      alignItems: 'center',
      paddingTop: 2,
      borderRadius: 5,
      borderWidth: 2,
      borderColor: colors.text,
      backgroundColor: colors.accentTint,
    },
    earpiece: {
      width: 7,
      height: 2,
      borderRadius: 1,
      backgroundColor: colors.text,
    },
  });
}
