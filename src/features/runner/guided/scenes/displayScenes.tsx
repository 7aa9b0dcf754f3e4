import React from 'react';
import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {chartColors} from '../../../../config/designTokens';
import {PICTURE_COLORS, SCENE_HEIGHT, SCENE_WIDTH} from './scene';
import type {SceneProps} from './scene';

export function DeadPixelsScene({isFaulty}: SceneProps): React.JSX.Element {
  const {white, black, sun} = PICTURE_COLORS;
  return (
    <>
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={white} />
      {isFaulty ? (
        <>
          <Path d="M74 0v104" stroke={chartColors.pass} strokeWidth={2} />
          <Path d="M79 0v104" stroke="#D946EF" strokeWidth={1} />
          <Ellipse cx={10} cy={98} rx={24} ry={17} fill={black} opacity={0.8} />
          <Circle cx={30} cy={32} r={2} fill={black} />
          <Circle cx={48} cy={62} r={1.5} fill={black} />
          <G stroke={chartColors.fail} strokeWidth={1.5}>
            <Circle cx={30} cy={32} r={9} />
            <Circle cx={48} cy={62} r={8} />
          </G>
        </>
      ) : (
        <G stroke={sun} strokeWidth={3}>
          <Circle cx={50} cy={54} r={11} fill={sun} />
          <Path d="M50 30v6M50 72v6M26 54h6M68 54h6M33 37l4 4M63 67l4 4M33 71l4-4M63 41l4-4" />
        </G>
      )}
    </>
  );
}

export function MultitouchScene({
  isFaulty,
  colors,
}: SceneProps): React.JSX.Element {
  return (
    <>
      <Path
        d="M22 22h48a9 9 0 0 1 0 20H30a10 10 0 0 0 0 21h40a10 10 0 0 1 0 21H34"
        stroke={colors.accent}
        strokeWidth={5}
      />
      {isFaulty && (
        <Rect
          x={38}
          y={32}
          width={26}
          height={41}
          rx={5}
          fill={colors.failTint}
          stroke={colors.fail}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
      <Circle
        cx={32}
        cy={84}
        r={10}
        fill={colors.accentTint}
        stroke={colors.accent}
        strokeWidth={2}
      />
    </>
  );
}
