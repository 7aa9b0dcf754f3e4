import type {StepProposal} from '../../../../domain/inspection/createTestAnswer';
import {getWorstResult} from '../../../../domain/inspection/results';
import type {Grade} from '../../../../domain/sensors/types';

/** Takes the worst of `grades`; null while any of them is pending. */
export function createSensorProposal(
  grades: readonly Pick<Grade<string>, 'result' | 'reason'>[],
  reading: Omit<StepProposal, 'result' | 'isInconclusive'>,
): StepProposal | null {
  const results = grades.map(grade => grade.result);
  const result = getWorstResult(results);
  if (result === 'pending' || results.includes('pending')) {
    return null;
  }
  // Required hardware that is not listed is an observation, which Retry cannot change.
  const isMissing = grades.some(
    grade => grade.result === 'warn' && grade.reason === 'missing',
  );
  return {...reading, result, isInconclusive: result === 'warn' && !isMissing};
}
