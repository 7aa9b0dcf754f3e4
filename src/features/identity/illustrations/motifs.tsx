import React from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import type {ThemeColors} from '../../../config/designTokens';
import type {LockKind} from '../../../domain/identity';

export type MotifName = LockKind | 'displayRepair' | 'batteryRepair';

interface MotifProps {
  isPassing: boolean;
  /** The colour of the example's result. */
  color: string;
  colors: ThemeColors;
}

/** The two parts of a `PhoneDrawing` that differ between checks. */
interface Motif {
  Glyph(props: MotifProps): React.JSX.Element;
  Scene(props: MotifProps): React.JSX.Element;
}

const OUTLINE = {
  fill: 'none',
  strokeWidth: 1.6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const account: Motif = {
  Glyph: ({colors}) => (
    <G {...OUTLINE} stroke={colors.secondaryText}>
      <Circle cx={12} cy={12} r={10.5} />
      <Circle cx={12} cy={10} r={3.6} />
      <Path d="M5.5 20a7.5 7.5 0 0 1 13 0" />
    </G>
  ),
  Scene: ({isPassing, color, colors}) => (
    <>
      <Path
        {...OUTLINE}
        d={
          isPassing
            ? 'M68 20V11a7 7 0 0 1 14 0v3'
            : 'M54 20v-7a7 7 0 0 1 14 0v7'
        }
        stroke={color}
        strokeWidth={3.5}
      />
      <Rect x={47} y={19} width={28} height={22} rx={5} fill={color} />
      <Path
        {...OUTLINE}
        d="M61 27v6"
        stroke={colors.background}
        strokeWidth={3.5}
      />
    </>
  ),
};

const locator: Motif = {
  Glyph: ({isPassing, colors}) => (
    <>
      <Rect
        y={5}
        width={24}
        height={14}
        rx={7}
        fill={isPassing ? colors.secondaryText : colors.accent}
      />
      <Circle cx={isPassing ? 7 : 17} cy={12} r={5} fill={colors.surface} />
    </>
  ),
  Scene: ({isPassing, color, colors}) => (
    <>
      <Rect width={122} height={62} rx={8} fill={colors.accentTint} />
      <Path
        {...OUTLINE}
        d="M3 38 119 22M30 3l10 56M96 3 86 59"
        stroke={colors.surface}
        strokeWidth={4}
      />
      <Path
        d="M61 39c-7-8-11-13-11-20a11 11 0 0 1 22 0c0 7-4 12-11 20Z"
        fill={isPassing ? colors.surface : color}
        stroke={color}
        strokeWidth={2}
      />
      {isPassing ? (
        <Path {...OUTLINE} d="M47 7l28 29" stroke={color} strokeWidth={2.5} />
      ) : (
        <Circle cx={61} cy={19} r={4} fill={colors.surface} />
      )}
    </>
  ),
};

const carrier: Motif = {
  Glyph: ({colors}) => (
    <G {...OUTLINE} stroke={colors.secondaryText}>
      <Path d="M6 2h8l6 6v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2Z" />
      <Path d="M8 11h8v7H8Zm4 0v7" />
    </G>
  ),
  Scene: ({isPassing, color, colors}) => (
    <>
      {[10, 18, 26, 34].map((height, index) => (
        <Rect
          key={height}
          x={37 + index * 13}
          y={40 - height}
          width={9}
          height={height}
          rx={2.5}
          fill={isPassing ? color : colors.border}
        />
      ))}
      {!isPassing && (
        <Path
          {...OUTLINE}
          d="M38 7l12 12m0-12L38 19"
          stroke={color}
          strokeWidth={3.5}
        />
      )}
    </>
  ),
};

function createRepairMotif(replacedPart: 'display' | 'battery'): Motif {
  return {
    Glyph: ({isPassing, color}) => (
      <Path
        {...OUTLINE}
        d={
          isPassing
            ? 'M12 2a10 10 0 1 0 .01 0ZM7.5 12l3 3 6-6'
            : 'M12 3 2 21h20Zm0 7v5m0 3v.1'
        }
        stroke={color}
      />
    ),
    Scene: ({isPassing, color, colors}) => {
      const highlight = isPassing
        ? undefined
        : {stroke: color, fill: colors.warnTint, strokeDasharray: [4, 3]};
      return (
        <G {...OUTLINE} stroke={colors.secondaryText}>
          <Rect
            x={14}
            y={12}
            width={27}
            height={17}
            rx={4}
            {...(replacedPart === 'battery' && highlight)}
          />
          <Path d="M44 18v5M20 17v7m6-7v7m6-7v7" />
          <Rect x={85} y={9} width={23} height={23} rx={6} />
          <Circle cx={96.5} cy={20.5} r={5.5} />
          <Rect
            x={54}
            y={3}
            width={21}
            height={36}
            rx={4}
            {...(replacedPart === 'display' && highlight)}
          />
        </G>
      );
    },
  };
}

export const MOTIFS: Record<MotifName, Motif> = {
  activationLock: account,
  findMy: locator,
  carrierLock: carrier,
  displayRepair: createRepairMotif('display'),
  batteryRepair: createRepairMotif('battery'),
};
