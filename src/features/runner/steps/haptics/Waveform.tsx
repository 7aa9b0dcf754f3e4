import React from 'react';
import {Path} from 'react-native-svg';

interface WaveformProps {
  envelope: readonly number[];
  width: number;
  height: number;
  color: string;
}

/** One rounded bar for each value of `envelope`, centred on the origin. */
export function Waveform({
  envelope,
  width,
  height,
  color,
}: WaveformProps): React.JSX.Element {
  const pitch = width / envelope.length;
  const bars = envelope.map((strength, index) => {
    const x = (index + 0.5) * pitch - width / 2;
    return `M${x} ${(-strength * height) / 2}v${strength * height}`;
  });
  return (
    <Path
      d={bars.join('')}
      stroke={color}
      strokeWidth={0.6 * pitch}
      strokeLinecap="round"
    />
  );
}
