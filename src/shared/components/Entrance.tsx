import React, {useEffect} from 'react';
import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../config/designTokens';

interface EntranceProps {
  /** Position among sibling entrances; each starts `staggerDelayMs` later. */
  index?: number;
  offsetY?: number;
  /** Slides without the fade, for content that must be legible in the first frame. */
  isOpaque?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades and slides its children in. Reanimated skips it under reduced motion. */
export function Entrance({
  index = 0,
  offsetY = 10,
  isOpaque = false,
  style,
  children,
}: EntranceProps): React.JSX.Element {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        index * motion.staggerDelayMs,
        withTiming(1, {duration: motion.transitionDurationMs}),
      ),
    );
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isOpaque ? 1 : progress.value,
    transform: [{translateY: offsetY * (1 - progress.value)}],
  }));
  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
