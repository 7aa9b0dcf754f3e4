import React from 'react';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import type {PressableProps, Role, StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {motion} from '../../config/designTokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressOut'
> {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It shrinks and dims while pressed. */
export function SpringPressable({
  style,
  onPressIn,
  ...pressableProps
}: SpringPressableProps): React.JSX.Element {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressProgress.value,
    transform: [{scale: 1 - (1 - motion.pressedScale) * pressProgress.value}],
  }));
  return (
    <AnimatedPressable
      {...pressableProps}
      onPressIn={event => {
        pressProgress.set(withSpring(1, motion.spring));
        onPressIn?.(event);
      }}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, animatedStyle]}
    />
  );
}
