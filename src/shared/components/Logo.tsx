import React from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import logo from '../../assets/brand/logo.json';
import {fixedColors} from '../../config/designTokens';

export function Logo({size}: {size: number}): React.JSX.Element {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${logo.size} ${logo.size}`}
      aria-hidden>
      <Rect
        width={logo.size}
        height={logo.size}
        rx={logo.cornerRadius}
        fill={fixedColors.brand}
      />
      <G
        fill="none"
        stroke={fixedColors.onBrand}
        strokeWidth={logo.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round">
        {logo.strokes.map(({path, opacity}) => (
          <Path key={path} d={path} strokeOpacity={opacity} />
        ))}
      </G>
    </Svg>
  );
}
