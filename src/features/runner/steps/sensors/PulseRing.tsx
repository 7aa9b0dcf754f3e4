import React, {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radius} from '../../../../config/designTokens';
import {useTheme} from '../../../../shared/providers/ThemeProvider';

const PULSE_DURATION_MS = 1600;

/** A ring that expands to `size` and fades while hardware is searching. Centre it in its parent. */
export function PulseRing({size}: {size: number}): React.JSX.Element {
  const {colors} = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(
        withTiming(1, {
          duration: PULSE_DURATION_MS,
          easing: Easing.out(Easing.quad),
        }),
        -1,
      ),
    );
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.value),
    transform: [{scale: 0.5 + 0.5 * progress.value}],
  }));
  return (
    <Animated.View
      style={[
        styles.ring,
        {width: size, height: size, borderColor: colors.accent},
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute', borderWidth: 2, borderRadius: radius.pill},
});
