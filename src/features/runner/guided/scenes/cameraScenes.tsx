import React from 'react';
import type {ReactNode} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {fontFamilies} from '../../../../config/designTokens';
import {Landscape} from './Landscape';
import {PICTURE_COLORS, SCENE_HEIGHT, SCENE_WIDTH} from './scene';
import type {SceneProps} from './scene';

const {white, black, sun, skin, hair, daylight, nearHill} = PICTURE_COLORS;

const BLUR_OFFSETS = [
  'translate(4 1)',
  'translate(-4 -1)',
  'translate(1 4)',
  'translate(-1 -4)',
];

/** Draws `children`, with offset translucent copies and dust when `isFaulty`. */
function Photo({
  isFaulty,
  children,
}: {
  isFaulty: boolean;
  children: ReactNode;
}): React.JSX.Element {
  return (
    <>
      {children}
      {isFaulty && (
        <>
          {BLUR_OFFSETS.map(offset => (
            <G key={offset} transform={offset} opacity={0.3}>
              {children}
            </G>
          ))}
          <G fill={black} opacity={0.45}>
            <Circle cx={22} cy={26} r={5} />
            <Circle cx={80} cy={52} r={3.5} />
          </G>
        </>
      )}
    </>
  );
}

function ZoomLabel({children}: {children: string}): React.JSX.Element {
  return (
    <>
      <Circle
        cx={50}
        cy={87}
        r={11}
        fill={black}
        stroke={white}
        strokeOpacity={0.4}
      />
      <Text
        x={50}
        y={90.5}
        fill={sun}
        fontSize={10}
        fontFamily={fontFamilies.bold}
        textAnchor="middle">
        {children}
      </Text>
    </>
  );
}

export function FrontCameraScene({isFaulty}: SceneProps): React.JSX.Element {
  return (
    <Photo isFaulty={isFaulty}>
      <Rect x={-5} y={-5} width={110} height={115} fill={daylight} />
      <Path d="M16 110q0-30 34-30t34 30z" fill={nearHill} />
      <Rect x={43} y={66} width={14} height={20} rx={7} fill={skin} />
      <Circle cx={50} cy={50} r={21} fill={skin} />
      <Path d="M28 50q-2-25 22-25t22 25q-6-6-8-14-16 9-36 14z" fill={hair} />
      <Path
        d="M42 52v2M58 52v2M44 61q6 5 12 0"
        stroke={hair}
        strokeWidth={2.5}
      />
    </Photo>
  );
}

export function WideCameraScene({isFaulty}: SceneProps): React.JSX.Element {
  return (
    <>
      <Photo isFaulty={isFaulty}>
        <Landscape />
      </Photo>
      <Rect
        x={23}
        y={26}
        width={30}
        height={30}
        rx={3}
        stroke={sun}
        strokeWidth={1.5}
      />
      <ZoomLabel>1×</ZoomLabel>
    </>
  );
}

export function UltrawideScene({isFaulty}: SceneProps): React.JSX.Element {
  return (
    <>
      {isFaulty ? (
        <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={black} />
      ) : (
        <G transform="translate(25 26) scale(0.55)">
          <Landscape />
        </G>
      )}
      <ZoomLabel>.5</ZoomLabel>
    </>
  );
}

export function TelephotoScene({isFaulty}: SceneProps): React.JSX.Element {
  return (
    <>
      <Photo isFaulty={isFaulty}>
        <G transform="translate(-38 -48) scale(2.3)">
          <Landscape />
        </G>
      </Photo>
      <ZoomLabel>3×</ZoomLabel>
    </>
  );
}

export function FlashlightScene({
  isFaulty,
  colors,
}: SceneProps): React.JSX.Element {
  return (
    <>
      <Rect
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT}
        fill={colors.neutralTint}
      />
      <Rect x={9} y={10} width={30} height={54} rx={14} fill={colors.border} />
      <G fill={black} stroke={colors.secondaryText} strokeWidth={2}>
        <Circle cx={24} cy={25} r={8} />
        <Circle cx={24} cy={49} r={8} />
      </G>
      {!isFaulty && (
        <>
          <Circle cx={64} cy={38} r={30} fill={sun} opacity={0.2} />
          <Circle cx={64} cy={38} r={14} fill={sun} opacity={0.45} />
          <Path
            d="M64 14v6M64 56v6M82 38h6M47 21l4 4M77 51l4 4M47 55l4-4M77 25l4-4"
            stroke={sun}
            strokeWidth={2.5}
          />
        </>
      )}
      <Circle
        cx={64}
        cy={38}
        r={6}
        fill={isFaulty ? colors.border : white}
        stroke={isFaulty ? colors.fail : sun}
        strokeWidth={2}
      />
    </>
  );
}
