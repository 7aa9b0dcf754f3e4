import React, {useState} from 'react';
import {Button} from '../../../shared/components/Button';
import {InstructionList} from '../../../shared/components/InstructionList';
import {useRunningRecord} from '../../../shared/hooks/useRunningRecord';
import {useStepAttempt} from '../stepContext';
import {StepFrame} from '../StepFrame';
import {FailedComponentsSheet} from './FailedComponentsSheet';
import {GuideIllustration} from './GuideIllustration';
import {getAlternativeAnswers, getInstructions} from './testGuide';
import {TEST_GUIDES} from './testGuides';

/** A test of another phone: the user follows the guide and answers. It reads no hardware. */
export function GuidedStep(): React.JSX.Element {
  const {phoneFamily} = useRunningRecord().inspection;
  const guide = TEST_GUIDES[useStepAttempt().testKey];
  const alternativeAnswers = getAlternativeAnswers(guide, phoneFamily);
  const [isAskingWhatFailed, setIsAskingWhatFailed] = useState(false);

  return (
    <StepFrame
      title={guide.question}
      onFail={guide.componentKeys && (() => setIsAskingWhatFailed(true))}>
      {chooseResult => (
        <>
          <GuideIllustration guide={guide} />
          <InstructionList instructions={getInstructions(guide, phoneFamily)} />
          {alternativeAnswers.map(({label, result, observation}) => (
            <Button
              key={label}
              label={label}
              variant="outline"
              onPress={() => chooseResult(result, observation)}
            />
          ))}
          {isAskingWhatFailed && guide.componentKeys && (
            <FailedComponentsSheet
              componentKeys={guide.componentKeys}
              onConfirm={components => {
                setIsAskingWhatFailed(false);
                void chooseResult('fail', {detail: '', components});
              }}
              onClose={() => setIsAskingWhatFailed(false)}
            />
          )}
        </>
      )}
    </StepFrame>
  );
}
