import React from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';
import {darkColors, motion, radius} from '../../../config/designTokens';
import type {FocusPoint} from '../../../services/device/camera';
import {PointPressable} from './PointPressable';

const MARKER_SIZE = 68;
const MARKER_VISIBLE_MS = 1200;

interface FocusAreaProps {
  label: string;
  onFocusAt: (point: FocusPoint) => void;
}

/** Fills the viewfinder, and marks the tapped point while the lens focuses on it. */
export function FocusArea({
  label,
  onFocusAt,
}: FocusAreaProps): React.JSX.Element {
  const point = useSharedValue({x: 0, y: 0});
  const progress = useSharedValue(0);
  const markerStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [
      {translateX: point.value.x},
      {translateY: point.value.y},
      {scale: 1.4 - 0.4 * progress.value},
    ],
  }));

  function focusAtPoint(touchPoint: FocusPoint): void {
    point.set(touchPoint);
    progress.set(
      withSequence(
        withSpring(1, motion.spring),
        withDelay(MARKER_VISIBLE_MS, withTiming(0), ReduceMotion.Never),
      ),
    );
    onFocusAt(touchPoint);
  }

  return (
    <PointPressable
      label={`${label}. Tap to focus`}
      onPressAt={focusAtPoint}
      style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.marker, markerStyle]} />
    </PointPressable>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: darkColors.warn,
    pointerEvents: 'none',
  },
});
