import React from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {fixedColors} from '../../config/designTokens';

export function Logo({size}: {size: number}): React.JSX.Element {
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={18} fill={fixedColors.brand} />
      <G
        fill="none"
        stroke={fixedColors.onBrand}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path
          d="M13 21v-3a6 6 0 0 1 6-6M53 12a6 6 0 0 1 6 6v3M59 51v3a6 6 0 0 1-6 6M19 60a6 6 0 0 1-6-6v-3"
          strokeWidth={3.5}
          strokeOpacity={0.6}
        />
        <Rect x={23.5} y={17} width={25} height={38} rx={6} strokeWidth={4} />
        <Path d="m30.5 36.5 4 4 7.5-8.5" strokeWidth={4} />
      </G>
    </Svg>
  );
}
