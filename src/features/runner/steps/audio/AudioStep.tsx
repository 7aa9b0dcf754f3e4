import React from 'react';
import {getAudioComponents} from '../../../../domain/audio';
import {PermissionPrompt} from '../../../../shared/components/PermissionPrompt';
import {usePermission} from '../../../../shared/hooks/usePermission';
import {useStepAttempt} from '../../stepContext';
import {StepFrame} from '../../StepFrame';
import {getAudioStepView, INTRODUCTION_HEADING} from './audioStepView';
import {PartPills} from './PartPills';
import {SoundIllustration} from './SoundIllustration';
import {useAudioTest} from './useAudioTest';

export function AudioStep(): React.JSX.Element {
  const permission = usePermission('microphone');
  const {attemptCount, countAttempt} = useStepAttempt();
  const test = useAudioTest();

  if (!permission.isGranted) {
    return (
      <StepFrame
        key="introduction"
        {...INTRODUCTION_HEADING}
        isBlocked={permission.state !== 'checking'}
        partialComponents={getAudioComponents(test.evidence)}>
        <PermissionPrompt
          permission={permission}
          reason="OnceOver listens for 15 seconds to grade the microphone and the speaker, and keeps no recording."
        />
        {permission.state !== 'checking' && <SoundIllustration progress={0} />}
      </StepFrame>
    );
  }

  const {content, ...frameProps} = getAudioStepView(test, () => {
    countAttempt();
    test.retry();
  });
  // A new frame for each attempt scrolls the cue into view, and its double-tap
  // guard keeps a second tap on Start from landing on Pass or Fail.
  return (
    <StepFrame
      key={test.run ? attemptCount : 'introduction'}
      {...frameProps}
      partialComponents={getAudioComponents(test.evidence)}
      onRetry={test.retry}>
      {test.run && <PartPills evidence={test.evidence} />}
      {content}
    </StepFrame>
  );
}
