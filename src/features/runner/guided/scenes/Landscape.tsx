import React from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {PICTURE_COLORS} from './scene';

/** A view that extends past the scene on every side, so that it can be scaled down. */
export function Landscape(): React.JSX.Element {
  const {daylight, sun, farHill, nearHill, white} = PICTURE_COLORS;
  return (
    <>
      <Rect x={-60} y={-60} width={220} height={230} fill={daylight} />
      <Circle cx={76} cy={26} r={9} fill={sun} />
      <Path
        d="M-60 90-30 44-4 72l42-40 28 34 14-14 26 22 24-34 30 50v80H-60z"
        fill={farHill}
      />
      <Path d="m38 32 10 12-6-1-4 5-5-5-8 1z" fill={white} />
      <Path d="M-60 88q50-18 90-4t130-6v92H-60z" fill={nearHill} />
    </>
  );
}
