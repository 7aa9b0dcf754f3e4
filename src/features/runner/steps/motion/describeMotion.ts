import {COMPONENT_TITLES} from '../../../../domain/inspection/checks';
import type {StepProposal} from '../../../../domain/inspection/createTestAnswer';
import type {ComponentResult} from '../../../../domain/inspection/types';
import type {MotionGrade} from '../../../../domain/sensors/gradeMotion';
import type {MotionKey} from '../../../../domain/sensors/motionFeatures';
import {createSensorProposal} from '../sensors/createSensorProposal';
import {MOTION_KEYS} from './startMotionMeasurement';
import type {MotionComponentGrades} from './startMotionMeasurement';

const UNITS: Record<MotionKey, string> = {accelerometer: 'g', gyroscope: '°'};

function describeGrade(key: MotionKey, grade: MotionGrade): string {
  const name = COMPONENT_TITLES[key].toLowerCase();
  return {
    responsive: `The ${name} follows every movement.`,
    notStill: 'The phone was not held still enough. Start with it on a table.',
    notMoved: 'The phone was not moved far enough in every direction.',
    miscalibrated: `The ${name} is more than 10% out at rest.`,
    noisy: `The ${name} jitters while the phone is still.`,
    stuck: `The ${name} missed a movement that the other sensor felt.`,
    silent: `The ${name} sent no readings.`,
    missing:
      grade.result === 'unsupported'
        ? `This phone has no ${name}.`
        : `This phone should have its own ${name}, but reports none.`,
  }[grade.reason];
}

export function listMotionComponents(
  grades: MotionComponentGrades,
): ComponentResult[] {
  return MOTION_KEYS.flatMap(key => {
    const grade = grades[key];
    return grade
      ? [
          {
            key,
            result: grade.result,
            measurement: grade.measurement,
            unit: UNITS[key],
          },
        ]
      : [];
  });
}

/** Returns null until both components are decided. */
export function createMotionProposal(
  grades: MotionComponentGrades,
): StepProposal | null {
  const {accelerometer, gyroscope} = grades;
  if (!accelerometer || !gyroscope) {
    return null;
  }
  const sentences = new Set([
    describeGrade('accelerometer', accelerometer),
    describeGrade('gyroscope', gyroscope),
  ]);
  return createSensorProposal([accelerometer, gyroscope], {
    detail:
      accelerometer.result === 'pass' && gyroscope.result === 'pass'
        ? 'Both sensors are steady at rest and follow every movement.'
        : [...sentences].join(' '),
    measurement: accelerometer.measurement,
    unit: UNITS.accelerometer,
    components: listMotionComponents(grades),
  });
}
