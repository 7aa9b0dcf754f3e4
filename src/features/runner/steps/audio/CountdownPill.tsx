import Timer from 'lucide-react-native/icons/timer';
import React from 'react';
import {formatTimeLeft} from '../../../../domain/format/formatDate';
import {Pill} from '../../../../shared/components/Pill';

export function CountdownPill({
  remainingSeconds,
}: {
  remainingSeconds: number;
}): React.JSX.Element {
  return <Pill icon={Timer} label={formatTimeLeft(1000 * remainingSeconds)} />;
}
