import type {InspectionAction} from '../../domain/inspection/actions';
import {
  getCheckResult,
  getNextPendingCheckKey,
} from '../../domain/inspection/progress';
import type {CheckKey, InspectionRecord} from '../../domain/inspection/types';
import {useActiveInspection} from '../providers/ActiveInspectionProvider';
import {useRetryableAction} from './useRetryableAction';
import {useCheckNavigation} from './useCheckNavigation';
import {useRunningRecord} from './useRunningRecord';

/** The methods never reject: a failed write sets `retryWrite`. */
export interface CheckFlow {
  checkKey: CheckKey;
  record: InspectionRecord;
  /**
   * Stores the answer and opens the next pending check, or the verdict. With
   * `onStored`, it calls that instead and stays on this check.
   */
  submitAnswer(action: InspectionAction, onStored?: () => void): Promise<void>;
  /** Stores `action` only for a pending check, so that Skip never erases an answer. */
  submitSkip(action: InspectionAction): Promise<void>;
  /** Leaves a check whose answer is already stored. */
  continueToNextCheck(): Promise<void>;
  /** Completes the inspection with the answers so far. */
  finishInspection(): Promise<void>;
  /** Repeats the write that failed; null when none did. */
  retryWrite: (() => void) | null;
}

export function useCheckFlow(checkKey: CheckKey): CheckFlow {
  const record = useRunningRecord();
  const {applyActions} = useActiveInspection();
  const {openCheck, openVerdict} = useCheckNavigation();
  const {runOperation, retry} = useRetryableAction();

  async function storeActions(
    actions: InspectionAction[],
    onStored: () => void,
  ): Promise<void> {
    if (actions.length > 0) {
      await applyActions(actions, onStored);
    } else {
      onStored();
    }
  }

  async function storeAndFinish(answers: InspectionAction[]): Promise<void> {
    const actions = [...answers];
    if (record.inspection.status === 'draft') {
      actions.push({type: 'complete', completedAt: new Date().toISOString()});
    }
    await storeActions(actions, openVerdict);
  }

  async function storeAndContinue(answers: InspectionAction[]): Promise<void> {
    const nextKey = getNextPendingCheckKey(record, checkKey);
    if (nextKey) {
      await storeActions(answers, () => openCheck(nextKey));
    } else {
      await storeAndFinish(answers);
    }
  }

  function submitAnswer(
    action: InspectionAction,
    onStored?: () => void,
  ): Promise<void> {
    return runOperation(() =>
      onStored ? applyActions([action], onStored) : storeAndContinue([action]),
    );
  }

  function continueToNextCheck(): Promise<void> {
    return runOperation(() => storeAndContinue([]));
  }

  return {
    checkKey,
    record,
    submitAnswer,
    submitSkip: action =>
      getCheckResult(record, checkKey) === 'pending'
        ? submitAnswer(action)
        : continueToNextCheck(),
    continueToNextCheck,
    finishInspection: () => runOperation(() => storeAndFinish([])),
    retryWrite: retry,
  };
}
