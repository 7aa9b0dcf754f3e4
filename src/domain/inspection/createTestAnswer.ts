import type {TestAnswer} from './actions';
import {getWorstResult} from './results';
import type {CheckResult, ComponentResult, TestKey} from './types';

export type ChosenResult = Exclude<CheckResult, 'pending'>;

/** A finished measurement, which the user accepts or overrules. */
export interface StepProposal {
  result: ChosenResult;
  /** One user-facing sentence that explains the result. */
  detail: string;
  measurement?: number | null;
  unit?: string | null;
  /** A `warn` caused by the conditions; the step then leads with Retry and Skip. */
  isInconclusive?: boolean;
  components?: ComponentResult[];
  bandLevelsDb?: number[];
}

/** What the user adds to a result of their own. */
export type UserObservation = Pick<
  StepProposal,
  'detail' | 'isInconclusive' | 'components'
>;

interface TestChoice {
  key: TestKey;
  attempts: number;
  /** The button that the user pressed. */
  chosenResult: ChosenResult;
  observation?: UserObservation;
  proposal?: StepProposal | null;
  /** The components that were measured before the step had a proposal. */
  partialComponents?: ComponentResult[];
}

export function createTestAnswer({
  key,
  attempts,
  chosenResult,
  observation,
  proposal,
  partialComponents = [],
}: TestChoice): TestAnswer {
  const answer: TestAnswer = {
    key,
    attempts,
    result: chosenResult,
    source: 'user',
    measurement: null,
    unit: null,
    detail: '',
    ...observation,
  };
  if (proposal) {
    const {result: measuredResult, isInconclusive, ...reading} = proposal;
    return chosenResult === measuredResult
      ? {
          ...answer,
          ...reading,
          source: 'measured',
          ...(isInconclusive && {isInconclusive}),
        }
      : {...answer, ...reading, measuredResult};
  }
  if (partialComponents.length === 0) {
    return answer;
  }
  // Skipping the rest of a step must not discard a fault that was already measured.
  const worstResult = getWorstResult(
    partialComponents.map(component => component.result),
  );
  const keepsMeasuredFault =
    chosenResult === 'skipped' && worstResult === 'fail';
  return keepsMeasuredFault
    ? {
        ...answer,
        components: partialComponents,
        result: 'fail',
        source: 'measured',
      }
    : {...answer, components: partialComponents};
}
