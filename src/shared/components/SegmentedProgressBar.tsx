import React, {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {chartColors, motion, radius} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import type {CheckResult} from '../../domain/inspection/types';
import {useTheme} from '../providers/ThemeProvider';
import {useThemedStyles} from '../theme/useThemedStyles';

interface SegmentedProgressBarProps {
  results: readonly CheckResult[];
  currentIndex?: number;
}

export function SegmentedProgressBar({
  results,
  currentIndex,
}: SegmentedProgressBarProps): React.JSX.Element {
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
      {results.map((result, index) => (
        <Segment
          key={index}
          result={result}
          isCurrent={index === currentIndex}
        />
      ))}
    </View>
  );
}

function Segment({
  result,
  isCurrent,
}: {
  result: CheckResult;
  isCurrent: boolean;
}): React.JSX.Element {
  const {colors} = useTheme();
  const themedStyles = useThemedStyles(createStyles);
  const isEmpty = result === 'pending' || isCurrent;
  return (
    <View
      style={[styles.segment, isEmpty ? themedStyles.empty : styles[result]]}>
      {isCurrent && <CurrentSegmentFill color={colors.accent} />}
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

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({empty: {backgroundColor: colors.border}});
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 5, borderRadius: radius.pill},
  fill: {flex: 1, borderRadius: radius.pill, transformOrigin: 'left'},
  pass: {backgroundColor: chartColors.pass},
  warn: {backgroundColor: chartColors.warn},
  fail: {backgroundColor: chartColors.fail},
  skipped: {backgroundColor: chartColors.neutral},
  unsupported: {backgroundColor: chartColors.neutral},
});
