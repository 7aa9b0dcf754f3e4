import {REST} from '../../config/sensors';
import {calculateMean} from '../math/statistics';
import type {Axis, SensorSample, Vector} from './types';

export const ZERO_VECTOR: Vector = {x: 0, y: 0, z: 0};
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** A longer interval is a gap in the stream, over which nothing is known. */
const MAX_SAMPLE_GAP_MS = 200;

export function buildVector(getComponent: (axis: Axis) => number): Vector {
  return {x: getComponent('x'), y: getComponent('y'), z: getComponent('z')};
}

export function getMagnitude({x, y, z}: Vector): number {
  return Math.hypot(x, y, z);
}

export function getMinComponent({x, y, z}: Vector): number {
  return Math.min(x, y, z);
}

export function getDeviation(values: readonly number[]): number {
  const mean = calculateMean(values);
  return Math.sqrt(calculateMean(values.map(value => (value - mean) ** 2)));
}

/** Returns the maximum minus the minimum, or 0 for no values. */
export function getSpan(values: readonly number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}

export function getAxisSpans(vectors: readonly Vector[]): Vector {
  return buildVector(axis => getSpan(vectors.map(vector => vector[axis])));
}

/** Returns the moving average over each full window, timestamped at its centre. */
export function smoothSamples(
  samples: readonly SensorSample[],
  windowMs: number,
): SensorSample[] {
  const smoothed: SensorSample[] = [];
  let [x, y, z] = [0, 0, 0];
  let startIndex = 0;
  samples.forEach((sample, index) => {
    x += sample.x;
    y += sample.y;
    z += sample.z;
    while (sample.timestampMs - samples[startIndex].timestampMs >= windowMs) {
      const expired = samples[startIndex++];
      x -= expired.x;
      y -= expired.y;
      z -= expired.z;
    }
    const count = index - startIndex + 1;
    if (startIndex > 0 && count * MAX_SAMPLE_GAP_MS >= windowMs) {
      const timestampMs = sample.timestampMs - windowMs / 2;
      smoothed.push({x: x / count, y: y / count, z: z / count, timestampMs});
    }
  });
  return smoothed;
}

export interface RestWindow {
  mean: Vector;
  /** The variance of the axis that varies most. */
  variance: number;
}

/**
 * Returns the window whose worst axis deviates least, or null when no window stays
 * within `maxDeviation`.
 */
export function findRestWindow(
  samples: readonly SensorSample[],
  maxDeviation: number,
): RestWindow | null {
  const means = smoothSamples(samples, REST.windowMs);
  const meanSquares = smoothSamples(
    samples.map(({x, y, z, timestampMs}) => ({
      x: x * x,
      y: y * y,
      z: z * z,
      timestampMs,
    })),
    REST.windowMs,
  );
  let restWindow: RestWindow | null = null;
  means.forEach(({x, y, z}, index) => {
    const square = meanSquares[index];
    const variance = Math.max(
      square.x - x * x,
      square.y - y * y,
      square.z - z * z,
    );
    if (variance <= (restWindow?.variance ?? maxDeviation ** 2)) {
      restWindow = {mean: {x, y, z}, variance};
    }
  });
  return restWindow;
}

/** Integrates rates in rad/s, less `bias`, into an angle in degrees for each axis. */
export function integrateRates(
  rates: readonly SensorSample[],
  bias: Vector,
): SensorSample[] {
  let [x, y, z] = [0, 0, 0];
  return rates.map((rate, index) => {
    const {timestampMs} = rate;
    const stepMs = index === 0 ? 0 : timestampMs - rates[index - 1].timestampMs;
    if (stepMs > 0 && stepMs <= MAX_SAMPLE_GAP_MS) {
      const scale = (stepMs / 1000) * DEGREES_PER_RADIAN;
      x += (rate.x - bias.x) * scale;
      y += (rate.y - bias.y) * scale;
      z += (rate.z - bias.z) * scale;
    }
    return {x, y, z, timestampMs};
  });
}
