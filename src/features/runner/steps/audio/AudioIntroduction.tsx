import React from 'react';
import {Heading} from '../../../../shared/components/Heading';
import {InstructionList} from '../../../../shared/components/InstructionList';
import {SoundIllustration} from './SoundIllustration';

const INSTRUCTIONS = [
  'Turn the **volume** up to about three quarters and disconnect any headphones.',
  '**Speak or tap** when asked, to test the microphone.',
  '**Stay quiet** while the speaker plays.',
];

export function AudioIntroduction(): React.JSX.Element {
  return (
    <>
      <Heading
        title="This test is loud"
        description="It plays a rising tone for 10 seconds. Keep the phone away from your ear."
      />
      <SoundIllustration />
      <InstructionList instructions={INSTRUCTIONS} />
    </>
  );
}
