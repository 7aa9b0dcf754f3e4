import React from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {chartColors, fontFamilies} from '../../../../config/designTokens';
import {PICTURE_COLORS} from './scene';
import type {SceneProps} from './scene';

export function ButtonsScene({
  isFaulty,
  colors,
}: SceneProps): React.JSX.Element {
  return (
    <>
      <Rect x={10} y={22} width={18} height={62} rx={8} fill={colors.border} />
      <Rect
        x={10}
        y={isFaulty ? 68 : 36}
        width={18}
        height={isFaulty ? 16 : 48}
        rx={8}
        fill={isFaulty ? colors.secondaryText : colors.accent}
      />
      <Path
        d="M42 47h7l9-8v28l-9-8h-7z"
        fill={colors.text}
        stroke={colors.text}
        strokeWidth={2}
      />
      <Path
        d={
          isFaulty
            ? 'm68 47 12 12m0-12L68 59'
            : 'M66 46q5 7 0 14M73 40q10 13 0 26'
        }
        stroke={isFaulty ? colors.fail : colors.accent}
        strokeWidth={3}
      />
    </>
  );
}

export function HapticsScene({
  isFaulty,
  colors,
}: SceneProps): React.JSX.Element {
  return (
    <>
      {!isFaulty && (
        <G fill={colors.accent} opacity={0.12}>
          <Circle cx={50} cy={56} r={42} />
        </G>
      )}
      <Circle
        cx={50}
        cy={56}
        r={29}
        fill={isFaulty ? colors.neutralTint : colors.accentTint}
      />
      <Path
        d={
          isFaulty ? 'M16 56h68' : 'M16 56h10l6-12 8 26 9-34 9 38 8-28 6 10h12'
        }
        stroke={isFaulty ? colors.fail : colors.accent}
        strokeWidth={3}
      />
    </>
  );
}

const HEALTHY_WAVEFORM = [6, 14, 28, 40, 24, 46, 32, 18, 36, 22, 8];
const FAULTY_WAVEFORM = [1, 2, 1, 30, 1, 3, 1, 1, 20, 2, 1];

export function AudioScene({isFaulty, colors}: SceneProps): React.JSX.Element {
  const bars = (isFaulty ? FAULTY_WAVEFORM : HEALTHY_WAVEFORM).map(
    (height, index) => `M${15 + 7 * index} ${44 - height / 2}v${height}`,
  );
  return (
    <>
      <Path
        d={bars.join('')}
        stroke={isFaulty ? colors.fail : colors.accent}
        strokeWidth={3.5}
      />
      <Circle cx={50} cy={86} r={11} stroke={colors.border} strokeWidth={2} />
      <Circle cx={50} cy={86} r={7.5} fill={chartColors.fail} />
    </>
  );
}

const RADIO_LABELS = ['Wi-Fi', 'Bluetooth', 'Mobile'];

export function ConnectivityScene({
  isFaulty,
  colors,
}: SceneProps): React.JSX.Element {
  return (
    <>
      {RADIO_LABELS.map((label, index) => {
        const isOff = isFaulty && index === 0;
        return (
          <G key={label} transform={`translate(7 ${18 + 27 * index})`}>
            <Rect
              width={86}
              height={23}
              rx={6}
              fill={colors.neutralTint}
              stroke={isOff ? colors.fail : 'none'}
              strokeWidth={1.5}
            />
            <Text
              x={6}
              y={15}
              fill={isOff ? colors.secondaryText : colors.text}
              fontSize={9.5}
              fontFamily={fontFamilies.bold}>
              {label}
            </Text>
            <Rect
              x={60}
              y={5.5}
              width={21}
              height={12}
              rx={6}
              fill={isOff ? chartColors.neutral : chartColors.pass}
            />
            <Circle
              cx={isOff ? 66 : 75}
              cy={11.5}
              r={4.5}
              fill={PICTURE_COLORS.white}
            />
          </G>
        );
      })}
    </>
  );
}
