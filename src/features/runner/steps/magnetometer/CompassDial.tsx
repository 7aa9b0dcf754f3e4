import React, {useEffect} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {
  MAGNETOMETER,
  SENSOR_GRADING_INTERVAL_MS,
} from '../../../../config/sensors';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {
  buildTickPath,
  getDialPoint,
  TICK_ANGLES_DEG,
} from '../sensors/buildTickPath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const DIAL_SIZE = 248;
const CENTER = DIAL_SIZE / 2;
const RADIUS = 93;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const TRACK = `M${CENTER} ${CENTER - RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;
const TARGET = getDialPoint(CENTER, RADIUS, MAGNETOMETER.minHeadingSpanDeg);
const MINOR_RING = {center: CENTER, innerRadius: 109, outerRadius: 116};
const MAJOR_RING = {center: CENTER, innerRadius: 109, outerRadius: 122};
const MAJOR_ANGLES_DEG = TICK_ANGLES_DEG.filter(
  angleDeg => angleDeg % 30 === 0,
);
const MINOR_TICKS = buildTickPath(MINOR_RING, TICK_ANGLES_DEG);
const MAJOR_TICKS = buildTickPath(MAJOR_RING, MAJOR_ANGLES_DEG);

interface CompassDialProps {
  size: number;
  angleDeg: number;
  color: string;
  /** Centred inside the dial. */
  children: ReactNode;
}

export function CompassDial({
  size,
  angleDeg,
  color,
  children,
}: CompassDialProps): React.JSX.Element {
  const {colors} = useTheme();
  const animatedAngleDeg = useSharedValue(0);
  useEffect(() => {
    animatedAngleDeg.set(
      withTiming(Math.min(angleDeg, 360), {
        duration: SENSOR_GRADING_INTERVAL_MS,
        easing: Easing.linear,
      }),
    );
  }, [angleDeg, animatedAngleDeg]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedAngleDeg.value / 360),
  }));
  const isSwept = (tickAngleDeg: number) => tickAngleDeg <= angleDeg;
  const sweptTicks =
    buildTickPath(MINOR_RING, TICK_ANGLES_DEG.filter(isSwept)) +
    buildTickPath(MAJOR_RING, MAJOR_ANGLES_DEG.filter(isSwept));
  return (
    <View accessible style={styles.dial}>
      <Svg width={size} height={size} viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}>
        <G fill="none" strokeLinecap="round" strokeWidth={2}>
          <Path d={MINOR_TICKS} stroke={colors.border} />
          <Path d={MAJOR_TICKS} stroke={colors.secondaryText} />
          <Path d={sweptTicks} stroke={color} strokeWidth={2.4} />
          <Path d={TRACK} stroke={colors.neutralTint} strokeWidth={11} />
          <AnimatedPath
            d={TRACK}
            stroke={color}
            strokeWidth={11}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </G>
        <Circle
          cx={TARGET.x}
          cy={TARGET.y}
          r={8}
          fill={colors.surface}
          stroke={colors.pass}
          strokeWidth={3}
        />
      </Svg>
      <View
        style={[styles.content, {maxWidth: (1.6 * RADIUS * size) / DIAL_SIZE}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  content: {position: 'absolute', alignItems: 'center'},
});
