import React, {useEffect} from 'react';
import type {ReactNode} from 'react';
import {preventNumberBreaks} from '../../domain/format/formatText';
import {createTestAnswer} from '../../domain/inspection/createTestAnswer';
import type {
  ChosenResult,
  StepProposal,
  UserObservation,
} from '../../domain/inspection/createTestAnswer';
import {getTestResult} from '../../domain/inspection/progress';
import {RESULT_LABELS} from '../../domain/inspection/results';
import type {ComponentResult} from '../../domain/inspection/types';
import type {ButtonProps} from '../../shared/components/Button';
import {CheckScaffold} from '../../shared/components/CheckScaffold';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {Entrance} from '../../shared/components/Entrance';
import {EarlierAnswer} from '../../shared/components/EarlierAnswer';
import {Heading} from '../../shared/components/Heading';
import {Notice} from '../../shared/components/Notice';
import {useCheckFlow} from '../../shared/hooks/useCheckFlow';
import {useServices} from '../../shared/providers/ServicesProvider';
import {RESULT_APPEARANCE} from '../../shared/theme/resultAppearance';
import {StepActions} from './StepActions';
import {useStepAttempt} from './stepContext';

export type ChooseResult = (
  result: ChosenResult,
  observation?: UserObservation,
) => Promise<void>;

interface StepFrameProps {
  title?: string;
  /** May contain `**bold**` spans. */
  instruction?: string;
  /** The finished measurement; absent while measuring and when the user judges. */
  proposal?: StepProposal | null;
  /** The components measured so far, for an answer given before the proposal. */
  partialComponents?: ComponentResult[];
  /** Leads the footer while the step waits for it, such as Start. */
  primaryAction?: ButtonProps | ButtonProps[];
  /** A permission or a setting prevents the test, so Skip leads in place of Pass and Fail. */
  isBlocked?: boolean;
  /** Replaces the default Retry, which remounts the whole step. */
  onRetry?: () => void;
  /** Replaces Fail, for a step that first asks what failed. */
  onFail?: () => void;
  /** The function form receives the callback behind Pass, Fail and Skip. */
  children: ReactNode | ((chooseResult: ChooseResult) => ReactNode);
}

/** The frame of a hardware test. It shows the proposal and records the user's choice. */
export function StepFrame({
  title,
  instruction,
  proposal,
  partialComponents,
  primaryAction,
  isBlocked,
  onRetry,
  onFail,
  children,
}: StepFrameProps): React.JSX.Element {
  const {testKey, attemptCount, countAttempt, restartStep} = useStepAttempt();
  const flow = useCheckFlow(testKey);
  const storedResult = getTestResult(flow.record, testKey).result;

  function chooseResult(
    chosenResult: ChosenResult,
    observation?: UserObservation,
  ): Promise<void> {
    const answer = createTestAnswer({
      key: testKey,
      attempts: attemptCount,
      chosenResult,
      observation,
      proposal,
      partialComponents,
    });
    const isPlainSkip =
      answer.result === 'skipped' && answer.source === 'user' && !observation;
    const submit = isPlainSkip ? flow.submitSkip : flow.submitAnswer;
    return submit({type: 'answerTest', answer});
  }

  function retryStep(): void {
    if (onRetry) {
      countAttempt();
      onRetry();
    } else {
      restartStep();
    }
  }

  return (
    <CheckScaffold
      flow={flow}
      subtitleSuffix={attemptCount > 1 ? `Attempt ${attemptCount}` : undefined}
      isPinnedToEnd={Boolean(proposal)}
      footer={
        <StepActions
          proposal={proposal}
          primaryAction={primaryAction}
          isBlocked={isBlocked}
          onChoose={result =>
            result === 'fail' && onFail ? onFail() : chooseResult(result)
          }
          onRetry={retryStep}
        />
      }>
      <EarlierAnswer result={storedResult} />
      {title ? <Heading title={title} description={instruction} /> : null}
      <DeferredContent>
        {typeof children === 'function' ? children(chooseResult) : children}
        {proposal && <ProposalNotice proposal={proposal} />}
      </DeferredContent>
    </CheckScaffold>
  );
}

function ProposalNotice({
  proposal,
}: {
  proposal: StepProposal;
}): React.JSX.Element {
  const {haptics} = useServices();
  useEffect(() => haptics.playFeedback(), [haptics]);
  return (
    <Entrance>
      <Notice
        {...RESULT_APPEARANCE[proposal.result]}
        title={
          proposal.isInconclusive
            ? 'Could not be confirmed'
            : `Result: ${RESULT_LABELS[proposal.result]}`
        }
        message={preventNumberBreaks(proposal.detail)}
        isAnnounced
      />
    </Entrance>
  );
}
