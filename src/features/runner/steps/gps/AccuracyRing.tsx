import React, {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {chartColors, motion, radius} from '../../../../config/designTokens';
import {GPS} from '../../../../config/sensors';
import {ProgressRing} from '../../../../shared/components/ProgressRing';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {PulseRing} from '../sensors/PulseRing';
import {useGaugeSize} from '../sensors/useGaugeSize';
import type {GpsSearch} from './useGpsTest';

const MAP_SIZE = 180;
const COMPACT_MAP_SIZE = 112;
const MAP_RADIUS = MAP_SIZE / 2;
/** Streets of an imaginary map. Each one ends on the edge of the disc. */
const MAIN_STREETS = 'M5 62L177 112M118 5L66 176';
const SIDE_STREETS = 'M42 15L11 132M160 35L124 172M34 21L170 51M4 114L150 156';

/** Maps 3 m to 3 km logarithmically onto a fraction of the map's radius. */
function getRadiusFraction(accuracyMeters: number): number {
  return interpolate(
    Math.log10(accuracyMeters),
    [0.5, 3.5],
    [0.16, 1],
    'clamp',
  );
}

/** The accuracy disc shrinks towards the dashed pass mark, inside the countdown ring. */
export function AccuracyRing({
  status,
  grade,
  elapsedMs,
}: GpsSearch): React.JSX.Element {
  const {colors} = useTheme();
  const mapSize = useGaugeSize(MAP_SIZE, COMPACT_MAP_SIZE);
  const hasPassed = grade.result === 'pass';
  const hasFix = grade.measurement !== null;
  const color = hasPassed ? chartColors.pass : colors.accent;
  const fraction = getRadiusFraction(grade.measurement ?? Infinity);
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withSpring(fraction, motion.spring));
  }, [fraction, scale]);
  const discStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));
  const center = {cx: MAP_RADIUS, cy: MAP_RADIUS};

  return (
    <ProgressRing
      progress={hasPassed ? 1 : Math.max(1 - elapsedMs / GPS.timeoutMs, 0)}
      color={color}
      size={mapSize + 28}
      strokeWidth={8}>
      <Svg
        width={mapSize}
        height={mapSize}
        viewBox={`0 0 ${MAP_SIZE} ${MAP_SIZE}`}>
        <Circle {...center} r={MAP_RADIUS} fill={colors.neutralTint} />
        <G stroke={colors.surface} strokeLinecap="round">
          <Path d={MAIN_STREETS} strokeWidth={8} />
          <Path d={SIDE_STREETS} strokeWidth={4} />
        </G>
        <Circle
          {...center}
          r={MAP_RADIUS * getRadiusFraction(GPS.maxAccuracyMeters)}
          fill="none"
          stroke={colors.pass}
          strokeWidth={2}
          strokeDasharray={[5, 5]}
        />
      </Svg>
      {hasFix && (
        <Animated.View
          style={[
            styles.disc,
            {width: mapSize, height: mapSize, backgroundColor: color},
            discStyle,
          ]}
        />
      )}
      {status === 'searching' && <PulseRing size={mapSize} />}
      <View
        style={[
          styles.dot,
          {
            backgroundColor: hasFix ? color : chartColors.neutral,
            borderColor: colors.surface,
            transform: [{scale: mapSize / MAP_SIZE}],
          },
        ]}
      />
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    borderRadius: radius.pill,
    opacity: 0.28,
  },
  dot: {
    position: 'absolute',
    width: 22,
    height: 22,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
