import React from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {fixedColors} from '../../../config/designTokens';
import {CAPTION_SIZE, Label, PhoneShape, TextLine} from './shapes';
import type {SceneProps} from './shapes';

export function CallScene({colors, isIphone}: SceneProps): React.JSX.Element {
  return (
    <>
      <PhoneShape x={52} y={12} width={70} height={122} isIphone={isIphone}>
        <Circle cx={35} cy={42} r={15} fill={colors.accentTint} />
        <Circle
          cx={35}
          cy={38}
          r={4.5}
          stroke={colors.accent}
          strokeWidth={2}
        />
        <Path
          d="M27 51a8.5 7 0 0 1 16 0"
          stroke={colors.accent}
          strokeWidth={2}
        />
        <TextLine x={17} y={65} width={36} />
        <Circle cx={35} cy={98} r={13} fill={colors.pass} />
        <Path
          d="M30 93c0 6 4 10 10 10M30 93l2 1M40 103l-1-2"
          stroke={colors.onAccent}
          strokeWidth={3.2}
        />
      </PhoneShape>
      <Path
        d="M132 18a12 12 0 0 1 0 16M139 12a21 21 0 0 1 0 28M42 18a12 12 0 0 0 0 16M35 12a21 21 0 0 0 0 28"
        stroke={colors.accent}
        strokeWidth={2.5}
      />
      <Label x={87} y={153} size={CAPTION_SIZE} color="secondaryText">
        Clear voice
      </Label>
      <PhoneShape
        x={186}
        y={12}
        width={70}
        height={122}
        isIphone={isIphone}
        screenColor={fixedColors.viewfinder}>
        <Path
          d="M46 66a13 13 0 1 1-16-17a11 11 0 0 0 16 17z"
          fill={fixedColors.onBrand}
          opacity={0.55}
        />
      </PhoneShape>
      <Path
        d="M268 36c0-24 34-24 34 0c0 14-12 16-13 27c-1 11-17 12-18 1"
        fill={colors.warnTint}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Path
        d="M293 36c0-12-16-12-16 0c6 2 6 10 0 13"
        stroke={colors.text}
        strokeWidth={2}
      />
      <Label x={228} y={153} size={CAPTION_SIZE} color="secondaryText">
        Dark at the ear
      </Label>
    </>
  );
}

export function ChargingScene(props: SceneProps): React.JSX.Element {
  return <CableScene {...props} isCharging />;
}

export function UnpluggedScene(props: SceneProps): React.JSX.Element {
  return <CableScene {...props} isCharging={false} />;
}

function CableScene({
  colors,
  isIphone,
  isCharging,
}: SceneProps & {isCharging: boolean}): React.JSX.Element {
  const batteryTone = isCharging ? 'pass' : 'neutral';
  return (
    <>
      <Path
        d="M120 80h-10c-34 0-14 44-44 44c-22 0-22-18-22-34"
        stroke={colors.accent}
        strokeWidth={4}
      />
      <Path d="M37 48v-12M51 48v-12" stroke={colors.text} strokeWidth={3.5} />
      <Rect
        x={26}
        y={48}
        width={36}
        height={42}
        rx={9}
        fill={colors.accentTint}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      {!isCharging && (
        <Rect
          x={122}
          y={76}
          width={11}
          height={8}
          rx={2}
          fill={colors.neutral}
        />
      )}
      <Rect
        x={isCharging ? 116 : 101}
        y={72}
        width={24}
        height={16}
        rx={4}
        fill={colors.accent}
      />
      <G transform="translate(304 38) rotate(90)">
        <PhoneShape x={0} y={0} width={84} height={164} isIphone={isIphone} />
      </G>
      <Rect
        x={182}
        y={61}
        width={68}
        height={38}
        rx={9}
        fill={colors[`${batteryTone}Tint`]}
        stroke={colors[batteryTone]}
        strokeWidth={2.5}
      />
      <Path d="M256 75v10" stroke={colors[batteryTone]} strokeWidth={3.5} />
      {isCharging && (
        <Path d="M219 66l-13 16h9l-2 12l13-16h-9z" fill={colors.pass} />
      )}
    </>
  );
}

const DAMAGE_CAPTIONS = [
  {label: 'Cracks', x: 56},
  {label: 'Lifting screen', x: 152},
  {label: 'Red indicator', x: 262},
];

export function ConditionScene({
  colors,
  isIphone,
}: SceneProps): React.JSX.Element {
  const outline = {stroke: colors.text, strokeWidth: 2.5};
  return (
    <>
      <PhoneShape x={22} y={12} width={68} height={120} isIphone={isIphone}>
        <Path
          d="M64 106L44 84l4-18L30 44M44 84l-20 2l-10-12M48 66l12-10M64 106l-24 2l-10 8"
          stroke={colors.fail}
          strokeWidth={2}
        />
      </PhoneShape>
      <Path d="M153 18q-30 54 0 108z" fill={colors.failTint} />
      <Path d="M149 16q-30 56 0 112" stroke={colors.fail} strokeWidth={3.5} />
      <Rect
        x={153}
        y={12}
        width={17}
        height={120}
        rx={7}
        fill={colors.surface}
        {...outline}
      />
      <Path d="M161.5 38v10M161.5 56v10" {...outline} />
      <Circle cx={260} cy={66} r={38} fill={colors.accentTint} {...outline} />
      <Path d="M287 94l15 17" stroke={colors.text} strokeWidth={6} />
      <Rect
        x={233}
        y={56}
        width={54}
        height={20}
        rx={10}
        fill={colors.surface}
        {...outline}
      />
      <Circle cx={260} cy={66} r={5.5} fill={colors.fail} />
      {DAMAGE_CAPTIONS.map(({label, x}) => (
        <Label key={label} x={x} y={152} size={CAPTION_SIZE} color="fail">
          {label}
        </Label>
      ))}
    </>
  );
}
