import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {radius} from '../../../../config/designTokens';
import type {Vector} from '../../../../domain/sensors/types';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {buildTickPath, TICK_ANGLES_DEG} from '../sensors/buildTickPath';
import {useGaugeSize} from '../sensors/useGaugeSize';

const SIZE = 148;
const COMPACT_SIZE = 108;
const CENTER = SIZE / 2;
const VIAL_RADIUS = 62;
const BUBBLE_SIZE = 32;
const MAX_OFFSET = VIAL_RADIUS - BUBBLE_SIZE / 2 - 2;
const RIM_TICKS = buildTickPath(
  {center: CENTER, innerRadius: 68, outerRadius: 73},
  TICK_ANGLES_DEG,
);
const CROSSHAIR = buildTickPath(
  {center: CENTER, innerRadius: 22, outerRadius: VIAL_RADIUS},
  [0, 90, 180, 270],
);

interface BubbleLevelProps {
  tiltG: SharedValue<Vector>;
  color: string;
}

/** The bubble moves to the raised edge, as in a spirit level. */
export function BubbleLevel({
  tiltG,
  color,
}: BubbleLevelProps): React.JSX.Element {
  const {colors} = useTheme();
  const size = useGaugeSize(SIZE, COMPACT_SIZE);
  const sizeRatio = size / SIZE;
  const bubbleStyle = useAnimatedStyle(() => {
    const {x, y} = tiltG.value;
    const scale = (sizeRatio * MAX_OFFSET) / Math.max(Math.hypot(x, y), 1);
    return {
      transform: [
        {translateX: x * scale},
        {translateY: -y * scale},
        {scale: sizeRatio},
      ],
    };
  });
  const center = {cx: CENTER, cy: CENTER};
  return (
    <View accessible role="img" aria-label="Bubble level" style={styles.level}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Path
          d={RIM_TICKS}
          stroke={colors.border}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle {...center} r={VIAL_RADIUS} fill={colors.accentTint} />
        <Path
          d={CROSSHAIR}
          stroke={colors.accent}
          strokeOpacity={0.3}
          strokeWidth={1.5}
        />
        <Circle
          {...center}
          r={42}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.3}
          strokeWidth={1.5}
        />
        <Circle
          {...center}
          r={22}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
        />
      </Svg>
      <Animated.View
        testID="bubble"
        style={[styles.bubble, {backgroundColor: color}, bubbleStyle]}>
        <View style={[styles.highlight, {backgroundColor: colors.surface}]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  level: {alignItems: 'center', justifyContent: 'center'},
  bubble: {
    position: 'absolute',
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    padding: 7,
    borderRadius: radius.pill,
  },
  highlight: {width: 8, height: 8, borderRadius: radius.pill, opacity: 0.6},
});
