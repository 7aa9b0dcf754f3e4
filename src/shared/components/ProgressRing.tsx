import React, {useEffect} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {motion} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  color: string;
  size?: number;
  strokeWidth?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  color,
  size = 116,
  strokeWidth = 11,
  children,
}: ProgressRingProps): React.JSX.Element {
  const {colors} = useTheme();
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * ring.r;
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(
      withTiming(progress, {duration: 2 * motion.transitionDurationMs}),
    );
  }, [animatedProgress, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.value),
  }));
  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} />
          {progress > 0 && (
            <AnimatedCircle
              {...ring}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
