import React, {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {chartColors, motion, radius} from '../../config/designTokens';
import type {CheckResult} from '../../domain/inspection/types';
import {useTheme} from '../providers/ThemeProvider';

const SEGMENT_COLORS: Record<Exclude<CheckResult, 'pending'>, string> = {
  pass: chartColors.pass,
  warn: chartColors.warn,
  fail: chartColors.fail,
  skipped: chartColors.neutral,
  unsupported: chartColors.neutral,
};

interface SegmentedProgressBarProps {
  results: readonly CheckResult[];
  currentIndex?: number;
}

export function SegmentedProgressBar({
  results,
  currentIndex,
}: SegmentedProgressBarProps): React.JSX.Element {
  const {colors} = useTheme();
  const answeredCount = results.filter(result => result !== 'pending').length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${answeredCount} of ${results.length} answered`}
      aria-valuemin={0}
      aria-valuemax={results.length}
      aria-valuenow={answeredCount}
      style={styles.bar}>
      {results.map((result, index) => {
        const isEmpty = result === 'pending' || index === currentIndex;
        return (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor: isEmpty
                  ? colors.border
                  : SEGMENT_COLORS[result],
              },
            ]}>
            {index === currentIndex && (
              <CurrentSegmentFill color={colors.accent} />
            )}
          </View>
        );
      })}
    </View>
  );
}

function CurrentSegmentFill({color}: {color: string}): React.JSX.Element {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: motion.transitionDurationMs}));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: progress.value}],
  }));
  return (
    <Animated.View
      style={[styles.fill, {backgroundColor: color}, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 5, borderRadius: radius.pill},
  fill: {flex: 1, borderRadius: radius.pill, transformOrigin: 'left'},
});
