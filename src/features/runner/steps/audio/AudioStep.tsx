import React from 'react';
import {getAudioComponents} from '../../../../domain/audio';
import {PermissionPrompt} from '../../../../shared/components/PermissionPrompt';
import {usePermission} from '../../../../shared/hooks/usePermission';
import {useStepAttempt} from '../../stepContext';
import {StepFrame} from '../../StepFrame';
import {getAudioStepView} from './audioStepView';
import {PartPills} from './PartPills';
import {useAudioTest} from './useAudioTest';

export function AudioStep(): React.JSX.Element {
  const permission = usePermission('microphone');
  const {countAttempt} = useStepAttempt();
  const test = useAudioTest();

  if (!permission.isGranted) {
    return (
      <StepFrame partialComponents={getAudioComponents(test.evidence)}>
        <PermissionPrompt
          permission={permission}
          reason="OnceOver listens for 15 seconds to grade the microphone and the speaker, and keeps no recording."
        />
      </StepFrame>
    );
  }

  const {content, ...frameProps} = getAudioStepView(test, () => {
    countAttempt();
    test.retry();
  });
  return (
    <StepFrame
      {...frameProps}
      partialComponents={getAudioComponents(test.evidence)}
      onRetry={test.retry}>
      {test.run && <PartPills evidence={test.evidence} />}
      {content}
    </StepFrame>
  );
}
