import React from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {chartColors} from '../../../../config/designTokens';
import {PICTURE_COLORS, SCENE_HEIGHT, SCENE_WIDTH} from './scene';
import type {SceneProps} from './scene';

export function MotionScene({isFaulty, colors}: SceneProps): React.JSX.Element {
  const {daylight, nearHill, sun} = PICTURE_COLORS;
  return (
    <G transform="translate(50 56)">
      <G transform={`rotate(${isFaulty ? 0 : 35})`}>
        <Rect x={-22} y={-16} width={44} height={32} rx={4} fill={daylight} />
        <Path
          d="m-22 12 14-18 10 12 6-6 14 12q0 4-4 4h-36q-4 0-4-4z"
          fill={nearHill}
        />
        <Circle cx={11} cy={-7} r={4} fill={sun} />
      </G>
      <G stroke={isFaulty ? colors.fail : colors.accent} strokeWidth={2.5}>
        <Path
          d="M-14-35A38 38 0 0 1 34-17M14 35A38 38 0 0 1-34 17"
          strokeDasharray={isFaulty ? '1 6' : undefined}
        />
        {!isFaulty && <Path d="m35-26-1 9-9-2M-35 26l1-9 9 2" />}
      </G>
    </G>
  );
}

const TICK_ANGLES_DEG = Array.from({length: 12}, (_, index) => index * 30);

export function CompassScene({
  isFaulty,
  colors,
}: SceneProps): React.JSX.Element {
  return (
    <G transform="translate(50 58)">
      <Circle r={31} fill={colors.neutralTint} />
      {TICK_ANGLES_DEG.map(angle => (
        <Path
          key={angle}
          d="M0-28v4"
          transform={`rotate(${angle})`}
          stroke={colors.secondaryText}
          strokeWidth={1.5}
        />
      ))}
      <Path
        d="M0-39A39 39 0 0 1 34 19"
        stroke={isFaulty ? colors.fail : colors.accent}
        strokeWidth={3}
        strokeDasharray={isFaulty ? '1 7' : undefined}
      />
      <G transform={`rotate(${isFaulty ? 0 : 120})`}>
        <Path d="M0-22 6 0H-6z" fill={chartColors.fail} />
        <Path d="M0 22 6 0H-6z" fill={colors.secondaryText} />
      </G>
      <Circle r={2.5} fill={colors.surface} />
    </G>
  );
}

export function GpsScene({isFaulty, colors}: SceneProps): React.JSX.Element {
  const dotColor = isFaulty ? colors.secondaryText : colors.accent;
  return (
    <>
      <Rect
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT}
        fill={colors.neutralTint}
      />
      <Rect
        x={62}
        y={8}
        width={40}
        height={36}
        rx={4}
        fill={chartColors.pass}
        opacity={0.3}
      />
      <Path
        d="M0 62 100 48M44 0l14 104M0 24l47-4M54 84l46 8M18 60l-6 44"
        stroke={colors.surface}
        strokeWidth={7}
      />
      <Circle
        cx={51}
        cy={55}
        r={isFaulty ? 42 : 15}
        fill={dotColor}
        fillOpacity={0.2}
        stroke={isFaulty ? colors.fail : 'none'}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
      <Circle
        cx={51}
        cy={55}
        r={6.5}
        fill={dotColor}
        stroke={PICTURE_COLORS.white}
        strokeWidth={2.5}
      />
    </>
  );
}

export function BiometricsScene({
  isFaulty,
  colors,
}: SceneProps): React.JSX.Element {
  const color = isFaulty ? colors.fail : colors.pass;
  return (
    <>
      <Path
        d={
          isFaulty ? 'M45 22v-4a5 5 0 0 1 10 0v4' : 'M54 22v-5a5 5 0 0 1 10 0v2'
        }
        stroke={colors.text}
        strokeWidth={2.2}
      />
      <Rect x={42} y={21} width={16} height={12} rx={3} fill={colors.text} />
      <G stroke={color} strokeWidth={3}>
        <Path d="M26 56v-5a8 8 0 0 1 8-8h5M61 43h5a8 8 0 0 1 8 8v5M74 78v5a8 8 0 0 1-8 8h-5M39 91h-5a8 8 0 0 1-8-8v-5" />
        <Path
          d={
            isFaulty
              ? 'M50 55v15M50 78v.5'
              : 'M40 59v4M60 59v4M51 59v10h-3M41 77q9 7 18 0'
          }
        />
      </G>
    </>
  );
}
