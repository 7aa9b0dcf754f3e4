import type {LucideIcon} from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Headphones from 'lucide-react-native/icons/headphones';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Volume1 from 'lucide-react-native/icons/volume-1';
import React from 'react';
import type {CaptureProblem} from '../../../../services/audio/startCapture';
import {Card} from '../../../../shared/components/Card';
import {StatusView} from '../../../../shared/components/StatusView';

const INSTRUCTIONS: Record<
  CaptureProblem,
  {icon: LucideIcon; title: string; message: string}
> = {
  lowVolume: {
    icon: Volume1,
    title: 'Turn the volume up',
    message: 'Set the media volume to about three quarters, then retry.',
  },
  headphones: {
    icon: Headphones,
    title: 'Disconnect headphones',
    message:
      'Sound is going to another device. Unplug it or turn off Bluetooth, then retry.',
  },
  interrupted: {
    icon: PhoneIncoming,
    title: 'The test was interrupted',
    message:
      'A call, an alert or another app stopped it. Retry when the phone is free.',
  },
  missingSamples: {
    icon: AudioLines,
    title: 'Part of the recording was lost',
    message: 'This says nothing about the phone. Close other apps, then retry.',
  },
  unavailable: {
    icon: MicOff,
    title: 'The microphone is not available',
    message: 'End any call or recording, then retry.',
  },
};

/** Says why the measurement stopped and what to do before Retry. */
export function CaptureProblemCard({
  problem,
}: {
  problem: CaptureProblem;
}): React.JSX.Element {
  return (
    <Card>
      <StatusView tone="warn" {...INSTRUCTIONS[problem]} />
    </Card>
  );
}
