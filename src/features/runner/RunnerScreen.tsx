import React, {useState} from 'react';
import {getTestResult} from '../../domain/inspection/progress';
import type {TestKey} from '../../domain/inspection/types';
import {useRunningRecord} from '../../shared/hooks/useRunningRecord';
import {GuidedStep} from './guided/GuidedStep';
import {StepContext} from './stepContext';
import {MEASURED_STEPS} from './steps/measuredSteps';

/** One visit to a step. Remounting the step on Retry releases and reacquires its hardware. */
export function RunnerScreen({testKey}: {testKey: TestKey}): React.JSX.Element {
  const record = useRunningRecord();
  const [attemptCount, setAttemptCount] = useState(
    getTestResult(record, testKey).attempts + 1,
  );
  const [restartCount, setRestartCount] = useState(0);

  function countAttempt(): void {
    setAttemptCount(count => count + 1);
  }

  function restartStep(): void {
    countAttempt();
    setRestartCount(count => count + 1);
  }

  const Step =
    record.inspection.target === 'thisPhone'
      ? MEASURED_STEPS[testKey]
      : GuidedStep;
  return (
    <StepContext value={{testKey, attemptCount, countAttempt, restartStep}}>
      <Step key={restartCount} />
    </StepContext>
  );
}
