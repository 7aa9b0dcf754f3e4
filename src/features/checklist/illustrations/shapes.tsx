import React from 'react';
import type {ReactNode} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {fontFamilies} from '../../../config/designTokens';
import type {ThemeColors} from '../../../config/designTokens';
import {useTheme} from '../../../shared/providers/ThemeProvider';

/** Every scene draws on a canvas of this size. */
export const SCENE_WIDTH = 320;
export const SCENE_HEIGHT = 160;

/** The font size of a caption below a drawing. A 320-point window scales it to 11.5. */
export const CAPTION_SIZE = 14;

export interface SceneProps {
  colors: ThemeColors;
  isIphone: boolean;
}

interface Position {
  x: number;
  y: number;
}

interface PhoneShapeProps extends Position {
  width: number;
  height: number;
  isIphone: boolean;
  screenColor?: string;
  /** Drawn relative to the phone's top left corner. */
  children?: ReactNode;
}

export function PhoneShape({
  x,
  y,
  width,
  height,
  isIphone,
  screenColor,
  children,
}: PhoneShapeProps): React.JSX.Element {
  const {colors} = useTheme();
  const cutoutWidth = isIphone ? width * 0.28 : 6;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        width={width}
        height={height}
        rx={width * 0.17}
        fill={screenColor ?? colors.surface}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Rect
        x={(width - cutoutWidth) / 2}
        y={7}
        width={cutoutWidth}
        height={6}
        rx={3}
        fill={colors.text}
      />
      {children}
    </G>
  );
}

interface LabelProps extends Position {
  size?: number;
  color?: keyof ThemeColors;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

export function Label({
  size = 13,
  color = 'text',
  anchor = 'middle',
  ...textProps
}: LabelProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <Text
      {...textProps}
      fontFamily={fontFamilies.bold}
      fontSize={size}
      fill={colors[color]}
      textAnchor={anchor}
    />
  );
}

/** Stands for a line of text. */
export function TextLine({
  x,
  y,
  width,
}: Position & {width: number}): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <Rect x={x} y={y} width={width} height={5} rx={2.5} fill={colors.border} />
  );
}

export function ResultBadge({
  x,
  y,
  result,
}: Position & {result: 'pass' | 'fail'}): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle
        r={13}
        fill={colors[result]}
        stroke={colors.surface}
        strokeWidth={3}
      />
      <Path
        d={result === 'pass' ? 'M-5 0l3.5 4L5-4' : 'M-4-4l8 8M4-4l-8 8'}
        stroke={colors.onAccent}
        strokeWidth={2.5}
      />
    </G>
  );
}

/** A till receipt, 84 wide and 128 high. */
export function ReceiptShape({x, y}: Position): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d={`M0 6a6 6 0 0 1 6-6h72a6 6 0 0 1 6 6v122${'l-7-6l-7 6'.repeat(6)}z`}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Label x={42} y={23}>
        Receipt
      </Label>
      <TextLine x={12} y={33} width={60} />
      <TextLine x={12} y={44} width={40} />
      <ImeiChip x={7} y={60} />
      <TextLine x={12} y={94} width={22} />
      <Label x={72} y={101} anchor="end" color="pass">
        Paid
      </Label>
    </G>
  );
}

/** A highlighted IMEI, 70 wide and 22 high. */
export function ImeiChip({x, y}: Position): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={70}
        height={22}
        rx={6}
        fill={colors.accentTint}
      />
      <Label x={x + 35} y={y + 15.5} size={12} color="accent">
        IMEI ····
      </Label>
    </>
  );
}
