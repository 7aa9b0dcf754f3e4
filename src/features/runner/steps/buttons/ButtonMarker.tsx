import React, {useEffect} from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Circle, G, Line, Path, Rect} from 'react-native-svg';
import type {HardwareButton} from '../../../../domain/buttons/gradeButtons';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {PHONE_WIDTH} from '../PhoneBody';

/** `y` is the button's centre, relative to the phone's. */
export interface ButtonPosition {
  side: 'left' | 'right';
  y: number;
}

interface ButtonMarkerProps {
  button: HardwareButton;
  position: ButtonPosition;
  pressCount: number;
  isNext: boolean;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const EDGE_X = PHONE_WIDTH / 2;
const BADGE_X = EDGE_X + 48;
const BADGE_RADIUS = 17;
const RIPPLE_DURATION_MS = 500;

/** Centred on the origin and symmetric about the y axis, because the left side is mirrored. */
const SYMBOL_PATHS: Record<HardwareButton, string> = {
  volumeUp: 'M-7 0h14M0 -7v14',
  volumeDown: 'M-7 0h14',
  power: 'M0 -8v7M-5 -4.5a7 7 0 1 0 10 0',
};

/** One side button with its labelled badge, which ripples on each press. */
export function ButtonMarker({
  button,
  position,
  pressCount,
  isNext,
}: ButtonMarkerProps): React.JSX.Element {
  const {colors} = useTheme();
  const rippleProgress = useSharedValue(1);
  useEffect(() => {
    if (pressCount > 0) {
      rippleProgress.set(0);
      rippleProgress.set(withTiming(1, {duration: RIPPLE_DURATION_MS}));
    }
  }, [pressCount, rippleProgress]);
  const rippleProps = useAnimatedProps(() => ({
    r: BADGE_RADIUS + 14 * rippleProgress.value,
    opacity: 0.5 * (1 - rippleProgress.value),
  }));

  const isLit = pressCount > 0 || isNext;
  const litColor = pressCount > 0 ? colors.pass : colors.accent;
  const color = isLit ? litColor : colors.neutral;
  const direction = position.side === 'left' ? -1 : 1;

  return (
    <G
      transform={`translate(0 ${position.y}) scale(${direction} 1)`}
      strokeLinecap="round">
      {isNext && (
        <Circle cx={BADGE_X} r={BADGE_RADIUS + 6} fill={colors.accentTint} />
      )}
      <AnimatedCircle
        cx={BADGE_X}
        fill={colors.pass}
        animatedProps={rippleProps}
      />
      <Rect
        x={EDGE_X - 4}
        y={-17}
        width={10}
        height={34}
        rx={3.5}
        fill={color}
      />
      <Line
        x1={EDGE_X + 12}
        x2={BADGE_X - BADGE_RADIUS - 4}
        stroke={isLit ? color : colors.border}
        strokeWidth={2.5}
        strokeDasharray="0.1 6"
      />
      <Circle
        cx={BADGE_X}
        r={BADGE_RADIUS}
        fill={isLit ? color : colors.neutralTint}
      />
      <Path
        d={SYMBOL_PATHS[button]}
        transform={`translate(${BADGE_X} 0)`}
        fill="none"
        stroke={isLit ? colors.onAccent : color}
        strokeWidth={2.5}
      />
    </G>
  );
}
