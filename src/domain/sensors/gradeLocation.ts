import {GPS} from '../../config/sensors';
import type {Grade, LocationFix} from './types';

export type LocationReason =
  'accurate' | 'inaccurate' | 'cached' | 'mocked' | 'noFix';

/** Its measurement is the best accuracy of a valid fix, in metres. */
export type LocationGrade = Grade<LocationReason>;

export const NO_FIX_GRADE: LocationGrade = {
  result: 'warn',
  reason: 'noFix',
  measurement: null,
};

function findRejectionReason(
  fix: LocationFix,
  startedAtMs: number,
): LocationReason | null {
  if (fix.isMocked) {
    return 'mocked';
  }
  if (fix.timestampMs < startedAtMs) {
    return 'cached';
  }
  return fix.accuracyMeters > 0 ? null : 'noFix';
}

/** Folds `fix` into `grade`, the best so far in a search begun at `startedAtMs`. */
export function gradeLocationFix(
  grade: LocationGrade,
  fix: LocationFix,
  startedAtMs: number,
): LocationGrade {
  const rejectionReason = findRejectionReason(fix, startedAtMs);
  if (rejectionReason) {
    return grade.reason === 'noFix'
      ? {...grade, reason: rejectionReason}
      : grade;
  }
  const measurement = Math.min(
    Math.ceil(fix.accuracyMeters),
    grade.measurement ?? Infinity,
  );
  return measurement <= GPS.maxAccuracyMeters
    ? {result: 'pass', reason: 'accurate', measurement}
    : {result: 'warn', reason: 'inaccurate', measurement};
}
