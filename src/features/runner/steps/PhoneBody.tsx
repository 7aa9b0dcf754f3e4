import React from 'react';
import {useWindowDimensions} from 'react-native';
import {G, Rect} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
import {useTheme} from '../../../shared/providers/ThemeProvider';

export const PHONE_WIDTH = 116;
const PHONE_HEIGHT = 232;
const BEZEL_WIDTH = 5;
const CANVAS_HEIGHT_FRACTION = 0.26;

/** Returns the props of an `Svg` whose origin is the centre of a `PhoneBody`. */
export function usePhoneCanvas(): SvgProps {
  const {height} = useWindowDimensions();
  return {
    width: '100%',
    height: height * CANVAS_HEIGHT_FRACTION,
    viewBox: '-140 -120 280 240',
  };
}

/** The front of a phone, centred on the origin. */
export function PhoneBody({
  screenColor,
}: {
  screenColor: string;
}): React.JSX.Element {
  const {colors, isDark} = useTheme();
  const frameColor = isDark ? colors.secondaryText : colors.text;
  return (
    <G>
      <Rect
        x={(BEZEL_WIDTH - PHONE_WIDTH) / 2}
        y={(BEZEL_WIDTH - PHONE_HEIGHT) / 2}
        width={PHONE_WIDTH - BEZEL_WIDTH}
        height={PHONE_HEIGHT - BEZEL_WIDTH}
        rx={20}
        fill={screenColor}
        stroke={frameColor}
        strokeWidth={BEZEL_WIDTH}
      />
      <Rect x={-15} y={-104} width={30} height={8} rx={4} fill={frameColor} />
      <Rect x={-18} y={101} width={36} height={3} rx={1.5} fill={frameColor} />
    </G>
  );
}
