import React from 'react';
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
      <SoundIllustration />
      <InstructionList instructions={INSTRUCTIONS} />
    </>
  );
}
