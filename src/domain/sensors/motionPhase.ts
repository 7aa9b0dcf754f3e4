import {REST, ROTATION} from '../../config/sensors';
import type {MotionGrade, MotionGrades, MotionReason} from './gradeMotion';

export interface MotionPhase {
  name: 'rest' | 'rotation' | 'finished';
  /** The elapsed time at which the phase ends, whatever the grades. */
  deadlineMs: number;
}

export const INITIAL_MOTION_PHASE: MotionPhase = {
  name: 'rest',
  deadlineMs: REST.timeoutMs,
};

/** Reasons that no further movement can change. */
const FINAL_REASONS: readonly MotionReason[] = [
  'responsive',
  'miscalibrated',
  'missing',
  'silent',
];

export function isFinalMotionGrade({reason}: MotionGrade): boolean {
  return FINAL_REASONS.includes(reason);
}

/** Returns the phase that follows `phase`, or `phase` itself while it lasts. */
export function advanceMotionPhase(
  phase: MotionPhase,
  {accelerometer, gyroscope}: Pick<MotionGrades, 'accelerometer' | 'gyroscope'>,
  elapsedMs: number,
): MotionPhase {
  const openGrades = [accelerometer, gyroscope].filter(
    grade => !isFinalMotionGrade(grade),
  );
  const hasTimedOut = elapsedMs >= phase.deadlineMs;
  const finished: MotionPhase = {name: 'finished', deadlineMs: elapsedMs};
  if (openGrades.length === 0) {
    return finished;
  }
  if (phase.name !== 'rest') {
    return hasTimedOut ? finished : phase;
  }
  const notAtRestCount = openGrades.filter(
    ({reason}) => reason === 'notStill' || reason === 'noisy',
  ).length;
  if (notAtRestCount > 0 && !hasTimedOut) {
    return phase;
  }
  // A sensor that found rest keeps recording, to show whether the other one is noisy.
  return notAtRestCount === openGrades.length
    ? finished
    : {name: 'rotation', deadlineMs: elapsedMs + ROTATION.timeoutMs};
}
