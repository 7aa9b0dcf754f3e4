import Timer from 'lucide-react-native/icons/timer';
import React from 'react';
import {Pill} from '../../../../shared/components/Pill';

export function CountdownPill({
  remainingSeconds,
}: {
  remainingSeconds: number;
}): React.JSX.Element {
  return (
    <Pill
      icon={Timer}
      label={`${Math.max(Math.ceil(remainingSeconds), 0)} s`}
    />
  );
}
