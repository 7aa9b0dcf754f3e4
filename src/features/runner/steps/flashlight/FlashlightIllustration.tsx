import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {darkColors, fixedColors} from '../../../../config/designTokens';

const VIEW_BOX = '0 0 320 320';
const LAMP = {x: 160, y: 140};
const LENS_POSITIONS = [
  {x: 122, y: 146},
  {x: 122, y: 186},
];
const RAY_ANGLES_DEG = [-60, -30, 0, 30, 60];

/** The back of a phone, whose lamp glows while `isLit`. */
export function FlashlightIllustration({
  isLit,
}: {
  isLit: boolean;
}): React.JSX.Element {
  const glowStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isLit ? 1 : 0),
  }));
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Rect
          x={86}
          y={108}
          width={148}
          height={204}
          rx={28}
          fill={darkColors.surface}
          stroke={darkColors.secondaryText}
          strokeWidth={2.5}
        />
        <Rect
          x={98}
          y={121}
          width={80}
          height={90}
          rx={21}
          fill={darkColors.border}
        />
        {LENS_POSITIONS.map(({x, y}) => (
          <React.Fragment key={y}>
            <Circle
              cx={x}
              cy={y}
              r={15}
              fill={fixedColors.viewfinder}
              stroke={darkColors.secondaryText}
              strokeWidth={2}
            />
            <Circle cx={x} cy={y} r={6} fill={fixedColors.brand} />
          </React.Fragment>
        ))}
        <Circle cx={LAMP.x} cy={LAMP.y} r={8} fill={darkColors.secondaryText} />
      </Svg>
      <Animated.View style={[styles.layer, glowStyle]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Defs>
            <RadialGradient id="flashlightGlow">
              <Stop offset={0} stopColor={darkColors.text} />
              <Stop
                offset={0.16}
                stopColor={darkColors.warn}
                stopOpacity={0.7}
              />
              <Stop
                offset={0.5}
                stopColor={darkColors.warn}
                stopOpacity={0.2}
              />
              <Stop offset={1} stopColor={darkColors.warn} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={LAMP.x} cy={LAMP.y} r={138} fill="url(#flashlightGlow)" />
          {RAY_ANGLES_DEG.map(angle => (
            <Path
              key={angle}
              d="M0-76v-24"
              transform={`translate(${LAMP.x} ${LAMP.y}) rotate(${angle})`}
              stroke={darkColors.warn}
              strokeWidth={4}
              strokeLinecap="round"
            />
          ))}
          <Circle cx={LAMP.x} cy={LAMP.y} r={9} fill={fixedColors.onBrand} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({layer: {position: 'absolute', inset: 0}});
