import React from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {Card} from '../../../../shared/components/Card';
import {useTheme} from '../../../../shared/providers/ThemeProvider';

const WAVE_RADII = [30, 54, 78, 102];
const GRILLE_OFFSETS = [-18, -6, 6, 18];
const SCREEN_BAR_HEIGHTS = [8, 20, 34, 22, 40, 26, 12];

/** A phone on its side that sends sound from its bottom edge. */
export function SoundIllustration({
  progress = 1,
}: {
  /** From 0 to 1: the share of the waves that is highlighted. */
  progress?: number;
}): React.JSX.Element {
  const {colors, isDark} = useTheme();
  const frameColor = isDark ? colors.secondaryText : colors.text;
  return (
    <Card aria-hidden>
      <Svg width="100%" height={128} viewBox="-170 -70 290 140">
        <Rect
          x={-165}
          y={-42}
          width={165}
          height={84}
          rx={16}
          fill={colors.accentTint}
          stroke={frameColor}
          strokeWidth={4.5}
        />
        <Rect
          x={-157}
          y={-12}
          width={7}
          height={24}
          rx={3.5}
          fill={frameColor}
        />
        <G fill={colors.accent}>
          {SCREEN_BAR_HEIGHTS.map((height, index) => (
            <Rect
              key={index}
              x={-119 + 12 * index}
              y={-height / 2}
              width={6}
              height={height}
              rx={3}
            />
          ))}
          {GRILLE_OFFSETS.map(y => (
            <Circle key={y} cx={11} cy={y} r={2.5} />
          ))}
        </G>
        {WAVE_RADII.map((radius, index) => (
          <Path
            key={radius}
            d={`M ${8 + 0.8 * radius} ${-0.6 * radius} a ${radius} ${radius} 0 0 1 0 ${1.2 * radius}`}
            fill="none"
            stroke={
              index <= progress * WAVE_RADII.length
                ? colors.accent
                : colors.border
            }
            strokeOpacity={1 - 0.17 * index}
            strokeWidth={6}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Card>
  );
}
