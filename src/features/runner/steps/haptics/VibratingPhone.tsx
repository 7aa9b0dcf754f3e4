import React, {useEffect} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path, Text} from 'react-native-svg';
import {fontFamilies} from '../../../../config/designTokens';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {PhoneBody, usePhoneCanvas} from '../PhoneBody';
import {TEST_PATTERNS} from './testPatterns';
import type {TestPattern} from './testPatterns';
import {Waveform} from './Waveform';

interface VibratingPhoneProps {
  pattern: TestPattern | null;
  playCount: number;
}

const SHAKE_DURATION_MS = 450;
const SHAKE_CYCLE_COUNT = 5;
const MAX_SHAKE_DEG = 3;
const FLAT_ENVELOPE = TEST_PATTERNS[0].envelope.map(() => 0);

/** The arcs beside the phone. Each is lit by a pattern that reaches `minStrength`. */
const WAVES = [
  {
    path: 'M74 -26q10 26 0 52M-74 -26q-10 26 0 52',
    minStrength: 0.1,
    opacity: 1,
  },
  {
    path: 'M92 -42q16 42 0 84M-92 -42q-16 42 0 84',
    minStrength: 0.5,
    opacity: 0.6,
  },
  {
    path: 'M110 -58q22 58 0 116M-110 -58q-22 58 0 116',
    minStrength: 0.8,
    opacity: 0.3,
  },
];

/** A phone that shows `pattern` on its screen and shakes when `playCount` changes. */
export function VibratingPhone({
  pattern,
  playCount,
}: VibratingPhoneProps): React.JSX.Element {
  const {colors} = useTheme();
  const canvas = usePhoneCanvas();
  const envelope = pattern?.envelope ?? FLAT_ENVELOPE;
  const strength = Math.max(...envelope);

  const progress = useSharedValue(1);
  useEffect(() => {
    progress.set(0);
    progress.set(
      withTiming(1, {duration: SHAKE_DURATION_MS, easing: Easing.linear}),
    );
  }, [playCount, progress]);
  const shakeStyle = useAnimatedStyle(() => {
    const amplitude = MAX_SHAKE_DEG * strength * (1 - progress.value);
    const phase = 2 * Math.PI * SHAKE_CYCLE_COUNT * progress.value;
    return {
      transform: [{rotate: `${(amplitude * Math.sin(phase)).toFixed(2)}deg`}],
    };
  });

  return (
    <Animated.View aria-hidden style={shakeStyle}>
      <Svg {...canvas}>
        {WAVES.map(({path, minStrength, opacity}) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={strength >= minStrength ? colors.accent : colors.border}
            strokeOpacity={strength >= minStrength ? opacity : 1}
            strokeWidth={5}
            strokeLinecap="round"
          />
        ))}
        <PhoneBody screenColor={colors.accentTint} />
        <Waveform
          envelope={envelope}
          width={84}
          height={64}
          color={colors.accent}
        />
        <Text
          y={66}
          textAnchor="middle"
          fontFamily={fontFamilies.extraBold}
          fontSize={17}
          fill={colors.text}>
          {pattern?.label ?? 'Ready'}
        </Text>
      </Svg>
    </Animated.View>
  );
}
