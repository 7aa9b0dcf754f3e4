import {ACCELEROMETER, GYROSCOPE} from '../../config/sensors';
import {
  findRestWindow,
  getAxisSpans,
  integrateRates,
  smoothSamples,
  ZERO_VECTOR,
} from './signals';
import type {SensorRecording, SensorSample, Vector} from './types';

export type MotionKey = 'accelerometer' | 'gyroscope';
export type MotionRecordings = Record<MotionKey, SensorRecording>;

export interface MotionFeatures {
  /** Null when the sensor found no rest. */
  restMean: Vector | null;
  /** True when the rest was too steady for a hand to disturb the other sensor. */
  isMotionless: boolean;
  /** In g for the accelerometer and in degrees for the gyroscope. */
  spans: Vector;
}

const NO_REST: MotionFeatures = {
  restMean: null,
  isMotionless: false,
  spans: ZERO_VECTOR,
};

function extractAccelerometerFeatures(
  samples: readonly SensorSample[],
): MotionFeatures {
  const rest = findRestWindow(samples, ACCELEROMETER.maxRestDeviationG);
  if (!rest) {
    return NO_REST;
  }
  return {
    restMean: rest.mean,
    isMotionless: rest.variance <= ACCELEROMETER.maxMotionlessDeviationG ** 2,
    spans: getAxisSpans(smoothSamples(samples, ACCELEROMETER.smoothingMs)),
  };
}

function extractGyroscopeFeatures(
  samples: readonly SensorSample[],
): MotionFeatures {
  const rest = findRestWindow(samples, GYROSCOPE.maxRestDeviationRadPerS);
  if (!rest) {
    return NO_REST;
  }
  return {
    restMean: rest.mean,
    isMotionless: rest.variance <= GYROSCOPE.maxMotionlessDeviationRadPerS ** 2,
    spans: getAxisSpans(integrateRates(samples, rest.mean)),
  };
}

/**
 * An unsteady hand can exceed one sensor's rest limit and not the other's. Neither
 * then counts as at rest, so that the first is not graded as noisy.
 */
export function extractMotionFeatures(
  recordings: MotionRecordings,
): Record<MotionKey, MotionFeatures> {
  const accelerometer = extractAccelerometerFeatures(
    recordings.accelerometer.samples,
  );
  const gyroscope = extractGyroscopeFeatures(recordings.gyroscope.samples);
  const features = [accelerometer, gyroscope];
  const isUnsteady =
    Object.values(recordings).every(({status}) => status === 'streaming') &&
    features.some(({restMean}) => restMean === null) &&
    !features.some(({isMotionless}) => isMotionless);
  return isUnsteady
    ? {accelerometer: NO_REST, gyroscope: NO_REST}
    : {accelerometer, gyroscope};
}
