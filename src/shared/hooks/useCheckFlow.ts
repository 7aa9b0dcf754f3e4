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

export interface CheckFlow {
  checkKey: CheckKey;
  record: InspectionRecord;
  /**
   * Stores the answer and opens the next pending check, or the verdict. With
   * `onStored`, it calls that instead and stays on this check.
   */
  submitAnswer(action: InspectionAction, onStored?: () => void): void;
  /** Stores `action` only for a pending check, so that Skip never erases an answer. */
  submitSkip(action: InspectionAction): void;
  /** Leaves a check whose answer is already stored. */
  continueToNextCheck(): void;
  /** Completes the inspection with the answers so far. */
  finishInspection(): void;
  /** Repeats the write that failed; null when none did. */
  retryWrite: (() => void) | null;
}

export function useCheckFlow(checkKey: CheckKey): CheckFlow {
  const record = useRunningRecord();
  const {applyAction} = useActiveInspection();
  const {openCheck, openVerdict} = useCheckNavigation();
  const {run, retry} = useRetryableAction();

  async function completeInspection(): Promise<void> {
    if (record.inspection.status === 'draft') {
      await applyAction({
        type: 'complete',
        completedAt: new Date().toISOString(),
      });
    }
    openVerdict();
  }

  async function openNextCheck(): Promise<void> {
    const nextKey = getNextPendingCheckKey(record, checkKey);
    return nextKey ? openCheck(nextKey) : completeInspection();
  }

  function submitAnswer(action: InspectionAction, onStored?: () => void): void {
    void run(async () => {
      await applyAction(action);
      await (onStored ?? openNextCheck)();
    });
  }

  function continueToNextCheck(): void {
    void run(openNextCheck);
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
    finishInspection: () => void run(completeInspection),
    retryWrite: retry,
  };
}
