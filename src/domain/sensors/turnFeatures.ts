import {GYROSCOPE} from '../../config/sensors';
import {
  fitCircle,
  getTangentialRatio,
  traceFieldPath,
  unwrapHeadingsDeg,
} from './heading';
import type {Circle} from './heading';
import {
  findRestWindow,
  getAxisSpans,
  getDeviation,
  getMagnitude,
  getSpan,
  integrateRates,
  ZERO_VECTOR,
} from './signals';
import type {SensorSample, Vector} from './types';

export interface TurnFeatures {
  fieldSpans: Vector;
  circle: Pick<Circle, 'radius' | 'radialDeviation'> | null;
  headingSpanDeg: number;
  tangentialRatio: number;
  /** Null without a trusted gyroscope. */
  reference: {
    spansDeg: Vector;
    disagreementDeg: number;
    isBiasKnown: boolean;
  } | null;
}

/** Returns null when `rates` includes no rest, which a turn need not. */
function findGyroscopeBias(rates: readonly SensorSample[]): Vector | null {
  const restMean = findRestWindow(
    rates,
    GYROSCOPE.maxRestDeviationRadPerS,
  )?.mean;
  return restMean && getMagnitude(restMean) <= GYROSCOPE.maxBiasRadPerS
    ? restMean
    : null;
}

/** Returns the yaw in `angles` at the time of each point of `path`. */
function getYawsAlongPath(
  path: readonly SensorSample[],
  angles: readonly SensorSample[],
): number[] {
  let index = 0;
  return path.map(({timestampMs}) => {
    while (
      index < angles.length - 1 &&
      angles[index].timestampMs < timestampMs
    ) {
      index++;
    }
    return angles[index].z;
  });
}

export function extractTurnFeatures(
  fields: readonly SensorSample[],
  rates: readonly SensorSample[],
): TurnFeatures {
  const path = traceFieldPath(fields);
  const circle = fitCircle(path);
  const headings = circle ? unwrapHeadingsDeg(path, circle) : [];
  const features = {
    fieldSpans: getAxisSpans(path),
    circle,
    headingSpanDeg: getSpan(headings),
    tangentialRatio: circle ? getTangentialRatio(path, headings, circle) : 0,
  };
  if (rates.length === 0) {
    return {...features, reference: null};
  }
  const bias = findGyroscopeBias(rates);
  const angles = integrateRates(rates, bias ?? ZERO_VECTOR);
  const yaws = getYawsAlongPath(path, angles);
  const disagreementDeg = circle
    ? getDeviation(headings.map((heading, index) => heading - yaws[index]))
    : Infinity;
  return {
    ...features,
    reference: {
      spansDeg: getAxisSpans(angles),
      disagreementDeg,
      isBiasKnown: bias !== null,
    },
  };
}
