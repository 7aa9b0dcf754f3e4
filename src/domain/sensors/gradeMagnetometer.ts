import {MAGNETOMETER} from '../../config/sensors';
import {gradeAcquisition} from './gradeAcquisition';
import type {AcquisitionReason} from './gradeAcquisition';
import {DEGREES_PER_RADIAN} from './signals';
import {extractTurnFeatures} from './turnFeatures';
import type {TurnFeatures} from './turnFeatures';
import type {Grade, SensorRecording} from './types';

export type MagnetometerReason =
  | 'responsive'
  | 'notTurned'
  | 'notLevel'
  | 'interference'
  | 'stuck'
  | AcquisitionReason;

/** Its measurement is the span of the heading, in degrees. */
export interface MagnetometerGrade extends Grade<MagnetometerReason> {
  /** True when further samples are not needed. */
  isFinal: boolean;
  /** The measurement of a pass; otherwise an estimate below the threshold. */
  progressDeg: number;
  /** The horizontal field, free of bias; null without a plausible circle. */
  fieldMicrotesla: number | null;
}

function isEarthField({circle, fieldSpans}: TurnFeatures): boolean {
  return (
    circle !== null &&
    circle.radius >= MAGNETOMETER.minRadiusMicrotesla &&
    circle.radius <= MAGNETOMETER.maxRadiusMicrotesla &&
    circle.radialDeviation / circle.radius <=
      MAGNETOMETER.maxRadialDeviationRatio &&
    Math.min(fieldSpans.x, fieldSpans.y) >= MAGNETOMETER.minAxisSpanMicrotesla
  );
}

/** Separates a turn from the drift of a dead sensor, which can also trace an arc. */
function isCausedByTurn({reference, tangentialRatio}: TurnFeatures): boolean {
  return reference
    ? reference.spansDeg.z > MAGNETOMETER.minHeadingSpanDeg &&
        reference.disagreementDeg <= MAGNETOMETER.maxYawDisagreementDeg
    : tangentialRatio >= MAGNETOMETER.minTangentialRatio;
}

export function gradeTurn(features: TurnFeatures): Grade<MagnetometerReason> {
  const {fieldSpans, headingSpanDeg, reference} = features;
  if (
    headingSpanDeg > MAGNETOMETER.minHeadingSpanDeg &&
    isEarthField(features) &&
    isCausedByTurn(features)
  ) {
    const measurement = Math.ceil(headingSpanDeg);
    return {result: 'pass', reason: 'responsive', measurement};
  }
  if (
    Math.max(fieldSpans.x, fieldSpans.y) >
    2 * MAGNETOMETER.maxRadiusMicrotesla
  ) {
    return {result: 'warn', reason: 'interference', measurement: null};
  }
  if (!reference || reference.spansDeg.z < MAGNETOMETER.confirmedTurnSpanDeg) {
    return {result: 'warn', reason: 'notTurned', measurement: null};
  }
  if (
    Math.min(fieldSpans.x, fieldSpans.y) < MAGNETOMETER.stuckAxisSpanMicrotesla
  ) {
    return {result: 'fail', reason: 'stuck', measurement: null};
  }
  // Nearby steel and Android's recalibration distort the circle as a fault does.
  const tiltSpanDeg = Math.max(reference.spansDeg.x, reference.spansDeg.y);
  return tiltSpanDeg > MAGNETOMETER.maxTiltSpanDeg
    ? {result: 'warn', reason: 'notLevel', measurement: null}
    : {result: 'warn', reason: 'interference', measurement: null};
}

/** Before a circle fits, the distance that the field moved approximates the arc. */
function estimateProgressDeg({fieldSpans}: TurnFeatures): number {
  const arcRadians =
    Math.hypot(fieldSpans.x, fieldSpans.y) /
    MAGNETOMETER.typicalRadiusMicrotesla;
  return Math.min(
    arcRadians * DEGREES_PER_RADIAN,
    MAGNETOMETER.minHeadingSpanDeg - 1,
  );
}

/** `gyroscope` is null unless the gyroscope passed its own test. */
export function gradeMagnetometer(
  magnetometer: SensorRecording,
  gyroscope: SensorRecording | null,
  isRequired: boolean,
): MagnetometerGrade {
  const features = extractTurnFeatures(
    magnetometer.samples,
    gyroscope?.status === 'streaming' ? gyroscope.samples : [],
  );
  const grade = gradeAcquisition(gradeTurn(features), magnetometer, isRequired);
  const isConfirmed =
    features.reference?.isBiasKnown === true ||
    features.headingSpanDeg >= MAGNETOMETER.conclusiveHeadingSpanDeg;
  return {
    ...grade,
    isFinal:
      magnetometer.status !== 'streaming' ||
      (grade.result === 'pass' && isConfirmed),
    progressDeg: grade.measurement ?? estimateProgressDeg(features),
    fieldMicrotesla:
      features.circle && isEarthField(features) ? features.circle.radius : null,
  };
}
