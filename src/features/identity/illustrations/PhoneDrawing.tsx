import React from 'react';
import type {ReactNode} from 'react';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import {fontFamilies} from '../../../config/designTokens';
import {useTheme} from '../../../shared/providers/ThemeProvider';
import type {ExampleScreen} from './exampleScreen';

interface PhoneDrawingProps {
  screen: ExampleScreen;
  highlightColor: string;
  hasIsland: boolean;
  /** Drawn in a 24 by 24 box at the start of the highlighted row. */
  rowGlyph: ReactNode;
  /** Drawn in a 122 by 56 box below the highlighted row. */
  children: ReactNode;
}

/** The top of a phone that shows a Settings page with one highlighted row. */
export function PhoneDrawing({
  screen,
  highlightColor,
  hasIsland,
  rowGlyph,
  children,
}: PhoneDrawingProps): React.JSX.Element {
  const {colors} = useTheme();
  const cutoutWidth = hasIsland ? 38 : 8;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 144 160">
      <Defs>
        <LinearGradient id="phoneFade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
          <Stop offset={0.9} stopColor={colors.surface} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      {/* The outline ends under the fade: a letterboxed SVG does not clip at its viewBox. */}
      <Path
        d="M2 158V23A21 21 0 0 1 23 2h98a21 21 0 0 1 21 21v135"
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Rect
        x={72 - cutoutWidth / 2}
        y={11}
        width={cutoutWidth}
        height={8}
        rx={4}
        fill={colors.text}
      />
      <Text
        x={12}
        y={41}
        fontFamily={fontFamilies.bold}
        fontSize={13}
        fill={colors.text}>
        {screen.title}
      </Text>
      <Rect
        x={10}
        y={50}
        width={124}
        height={40}
        rx={9}
        fill={colors.surface}
        stroke={highlightColor}
        strokeWidth={2}
      />
      <G transform="translate(15 58)">{rowGlyph}</G>
      <Text
        x={43}
        y={68}
        fontFamily={fontFamilies.bold}
        fontSize={10.5}
        fill={colors.text}>
        {screen.rowTitle}
      </Text>
      <Text
        x={43}
        y={80}
        fontFamily={fontFamilies.regular}
        fontSize={9}
        fill={colors.secondaryText}>
        {screen.rowValue}
      </Text>
      <G transform="translate(11 97)">{children}</G>
      <Rect y={138} width={144} height={23} fill="url(#phoneFade)" />
    </Svg>
  );
}
