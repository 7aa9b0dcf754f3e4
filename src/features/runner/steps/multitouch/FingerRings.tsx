import React from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';

const RING_SIZE = 84;
const RING_INDEXES = [0, 1, 2, 3, 4];

/** In points from the top left of the screen. */
export type FingerPositions = SharedValue<{x: number; y: number}[]>;

export function FingerRings({
  positions,
}: {
  positions: FingerPositions;
}): React.JSX.Element {
  return (
    <>
      {RING_INDEXES.map(index => (
        <FingerRing key={index} index={index} positions={positions} />
      ))}
    </>
  );
}

function FingerRing({
  index,
  positions,
}: {
  index: number;
  positions: FingerPositions;
}): React.JSX.Element {
  const animatedStyle = useAnimatedStyle(() => {
    const position = positions.value.at(index);
    return {
      opacity: position ? 1 : 0,
      transform: [
        {translateX: position?.x ?? 0},
        {translateY: position?.y ?? 0},
      ],
    };
  });
  return <Animated.View style={[styles.ring, animatedStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: -RING_SIZE / 2,
    left: -RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
    pointerEvents: 'none',
  },
});
