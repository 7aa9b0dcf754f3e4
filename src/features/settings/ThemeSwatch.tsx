import React from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {darkColors, lightColors} from '../../config/designTokens';
import {
  useTheme,
  type ThemePreference,
} from '../../shared/providers/ThemeProvider';

/** A miniature screen. The `system` swatch is light on the left and dark on the right. */
export function ThemeSwatch({
  preference,
}: {
  preference: ThemePreference;
}): React.JSX.Element {
  const {colors} = useTheme();
  const left = preference === 'dark' ? darkColors : lightColors;
  const right = preference === 'light' ? lightColors : darkColors;
  return (
    <Svg width={64} height={44} viewBox="0 0 64 44" aria-hidden>
      <Path
        d="M32 1H11A10 10 0 0 0 1 11v22a10 10 0 0 0 10 10h21z"
        fill={left.background}
      />
      <Path
        d="M32 1h21a10 10 0 0 1 10 10v22a10 10 0 0 1-10 10H32z"
        fill={right.background}
      />
      <Rect x={10} y={11} width={16} height={4} rx={2} fill={left.text} />
      <Circle cx={50} cy={13} r={3.5} fill={right.pass} />
      <Path d="M32 25H14a4 4 0 0 0 0 8h18z" fill={left.accent} />
      <Path d="M32 25h18a4 4 0 0 1 0 8H32z" fill={right.accent} />
      <Rect
        x={1}
        y={1}
        width={62}
        height={42}
        rx={10}
        fill="none"
        stroke={colors.border}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
