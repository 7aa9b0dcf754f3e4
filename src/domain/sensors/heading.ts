import {MAGNETOMETER} from '../../config/sensors';
import {calculateMean} from '../math/statistics';
import {DEGREES_PER_RADIAN, getDeviation, smoothSamples} from './signals';
import type {SensorSample} from './types';

export interface Circle {
  centerX: number;
  centerY: number;
  radius: number;
  /** The standard deviation of the points' distances from the centre. */
  radialDeviation: number;
}

function getPlanarDistance(a: SensorSample, b: SensorSample): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/**
 * Returns the smoothed field at even distances in the x-y plane. Without this,
 * the pauses before and after a turn would dominate the circle fit.
 */
export function traceFieldPath(
  samples: readonly SensorSample[],
): SensorSample[] {
  const path: SensorSample[] = [];
  for (const point of smoothSamples(samples, MAGNETOMETER.smoothingMs)) {
    const previous = path[path.length - 1];
    if (
      !previous ||
      getPlanarDistance(point, previous) >=
        MAGNETOMETER.minPointSpacingMicrotesla
    ) {
      path.push(point);
    }
  }
  return path;
}

/** Fits a least-squares (Kåsa) circle to x and y; null for collinear `points`. */
export function fitCircle(points: readonly SensorSample[]): Circle | null {
  const meanX = calculateMean(points.map(({x}) => x));
  const meanY = calculateMean(points.map(({y}) => y));
  let [uu, uv, vv, uSquares, vSquares] = [0, 0, 0, 0, 0];
  for (const {x, y} of points) {
    const u = x - meanX;
    const v = y - meanY;
    uu += u * u;
    uv += u * v;
    vv += v * v;
    uSquares += u * (u * u + v * v);
    vSquares += v * (u * u + v * v);
  }
  const determinant = uu * vv - uv * uv;
  if (points.length < 3 || determinant <= 0) {
    return null;
  }
  const centerX = meanX + (uSquares * vv - vSquares * uv) / (2 * determinant);
  const centerY = meanY + (vSquares * uu - uSquares * uv) / (2 * determinant);
  const radii = points.map(({x, y}) => Math.hypot(x - centerX, y - centerY));
  return {
    centerX,
    centerY,
    radius: calculateMean(radii),
    radialDeviation: getDeviation(radii),
  };
}

/** Returns each point's heading about the centre, continuous across 359° to 1°. */
export function unwrapHeadingsDeg(
  points: readonly SensorSample[],
  {centerX, centerY}: Circle,
): number[] {
  let heading = 0;
  return points.map(({x, y}) => {
    const step = Math.atan2(x - centerX, y - centerY) - heading;
    heading += Math.atan2(Math.sin(step), Math.cos(step));
    return heading * DEGREES_PER_RADIAN;
  });
}

/** Returns the share of the path's length that runs along `circle`, not across it. */
export function getTangentialRatio(
  points: readonly SensorSample[],
  headingsDeg: readonly number[],
  {radius}: Circle,
): number {
  let pathLength = 0;
  let travelDeg = 0;
  for (let index = 1; index < points.length; index++) {
    pathLength += getPlanarDistance(points[index], points[index - 1]);
    travelDeg += Math.abs(headingsDeg[index] - headingsDeg[index - 1]);
  }
  return (radius * travelDeg) / DEGREES_PER_RADIAN / pathLength;
}
