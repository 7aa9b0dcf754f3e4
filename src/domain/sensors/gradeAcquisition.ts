import type {Grade, SensorRecording} from './types';

export type AcquisitionReason = 'silent' | 'missing';

/**
 * Grades hardware that the platform does not list. `isRequired` means that every
 * phone of this kind has it, so Unsupported would hide a fault.
 */
export function gradeMissingHardware(isRequired: boolean): Grade<'missing'> {
  return {
    result: isRequired ? 'warn' : 'unsupported',
    reason: 'missing',
    measurement: null,
  };
}

/** Replaces any `grade` but a pass when its samples did not keep arriving. */
export function gradeAcquisition<Reason extends string>(
  grade: Grade<Reason>,
  {status}: SensorRecording,
  isRequired: boolean,
): Grade<Reason | AcquisitionReason> {
  if (status === 'missing') {
    return gradeMissingHardware(isRequired);
  }
  if (status === 'silent' && grade.result !== 'pass') {
    return {result: 'warn', reason: 'silent', measurement: null};
  }
  return grade;
}
