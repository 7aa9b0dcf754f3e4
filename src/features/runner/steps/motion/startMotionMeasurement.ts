import {SENSOR_GRADING_INTERVAL_MS} from '../../../../config/sensors';
import {gradeMotion} from '../../../../domain/sensors/gradeMotion';
import type {MotionGrades} from '../../../../domain/sensors/gradeMotion';
import type {MotionKey} from '../../../../domain/sensors/motionFeatures';
import {
  advanceMotionPhase,
  INITIAL_MOTION_PHASE,
} from '../../../../domain/sensors/motionPhase';
import type {MotionPhase} from '../../../../domain/sensors/motionPhase';
import type {SensorSample} from '../../../../domain/sensors/types';
import type {MotionSensors} from '../../../../services/device/motionSensors';
import {startSensorRecorder} from '../sensors/startSensorRecorder';

export type MotionComponentGrades = Partial<Pick<MotionGrades, MotionKey>>;

export const MOTION_KEYS: readonly MotionKey[] = ['accelerometer', 'gyroscope'];

interface MotionMeasurement {
  motionSensors: MotionSensors;
  isGyroscopeRequired: boolean;
  /** Passes from an earlier run, which this run does not regrade. */
  retainedGrades: MotionComponentGrades;
  onAcceleration(sample: SensorSample): void;
  onRotationRate(sample: SensorSample): void;
  onProgress(
    grades: MotionGrades,
    phaseName: MotionPhase['name'],
    remainingMs: number,
  ): void;
}

/** Returns the function that releases both sensors and the timer. */
export function startMotionMeasurement(
  measurement: MotionMeasurement,
): () => void {
  const {motionSensors, isGyroscopeRequired, retainedGrades} = measurement;
  const accelerometer = startSensorRecorder(
    motionSensors,
    'accelerometer',
    measurement.onAcceleration,
  );
  const gyroscope = startSensorRecorder(
    motionSensors,
    'gyroscope',
    measurement.onRotationRate,
  );
  const startedAtMs = Date.now();
  let phase = INITIAL_MOTION_PHASE;

  const interval = setInterval(() => {
    const elapsedMs = Date.now() - startedAtMs;
    const recordings = {
      accelerometer: accelerometer.getRecording(),
      gyroscope: gyroscope.getRecording(),
    };
    const grades = {
      ...gradeMotion(recordings, isGyroscopeRequired),
      ...retainedGrades,
    };
    phase = advanceMotionPhase(phase, grades, elapsedMs);
    if (phase.name === 'finished') {
      stopMeasurement();
    }
    measurement.onProgress(grades, phase.name, phase.deadlineMs - elapsedMs);
  }, SENSOR_GRADING_INTERVAL_MS);

  function stopMeasurement(): void {
    clearInterval(interval);
    accelerometer.stop();
    gyroscope.stop();
  }

  return stopMeasurement;
}
