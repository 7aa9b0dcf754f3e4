export const SENSOR_SAMPLE_INTERVAL_MS = 20;
/** Covers the longest measurement at the requested sample rate, with a margin. */
export const MAX_SENSOR_SAMPLE_COUNT = 1500;
/** A sensor that delivers no sample for this long is reported as silent. */
export const SENSOR_SILENCE_TIMEOUT_MS = 3000;
export const SENSOR_GRADING_INTERVAL_MS = 200;

export const REST = {windowMs: 1000, timeoutMs: 8000} as const;

export const ROTATION = {promptAngleDeg: 55, timeoutMs: 15_000} as const;

export const ACCELEROMETER = {
  restToleranceG: 0.1,
  maxRestDeviationG: 0.05,
  /** Reached on a table; a hand that disturbs the gyroscope exceeds it. */
  maxMotionlessDeviationG: 0.01,
  smoothingMs: 500,
  minAxisSpanG: 0.25,
  /** About 1° of tilt, which a hand exceeds even on an axis that it keeps level. */
  stuckAxisSpanG: 0.02,
  /** An x and y span of this size confirms a tilt to the gyroscope grader. */
  confirmedTiltSpanG: 0.7,
} as const;

export const GYROSCOPE = {
  maxRestDeviationRadPerS: 0.1,
  /** Reached on a table; a steady rotation by hand exceeds it. */
  maxMotionlessDeviationRadPerS: 0.015,
  /** A larger steady rate is a rotation, not a zero-rate offset. */
  maxBiasRadPerS: 0.25,
  minAxisSpanDeg: 30,
  /** Below this span, an axis did not respond to a confirmed tilt. */
  stuckAxisSpanDeg: 3,
  /** An x and y span of this size confirms a tilt to the accelerometer grader. */
  confirmedTiltSpanDeg: 45,
} as const;

export const MAGNETOMETER = {
  timeoutMs: 10_000,
  minHeadingSpanDeg: 45,
  smoothingMs: 200,
  minPointSpacingMicrotesla: 1,
  /** A straight line, which one stuck axis traces, also fits a large circle. */
  minAxisSpanMicrotesla: 2,
  /** Below this span, an axis did not respond to a confirmed half turn. */
  stuckAxisSpanMicrotesla: 4,
  minRadiusMicrotesla: 8,
  maxRadiusMicrotesla: 70,
  /** The horizontal field assumed for progress until a circle is fitted. */
  typicalRadiusMicrotesla: 25,
  maxRadialDeviationRatio: 0.2,
  maxYawDisagreementDeg: 20,
  /** Replaces the gyroscope check. A random drift gives about 0.64. */
  minTangentialRatio: 0.85,
  /** The span at which a pass is final without a bias-corrected gyroscope. */
  conclusiveHeadingSpanDeg: 120,
  /** A yaw of this size confirms a half turn. */
  confirmedTurnSpanDeg: 150,
  /** Above this rotation about x or y, tilt explains a distorted circle. */
  maxTiltSpanDeg: 45,
} as const;

export const GPS = {timeoutMs: 30_000, maxAccuracyMeters: 100} as const;

export const CONNECTIVITY = {
  bluetoothScanTimeoutMs: 10_000,
  /** The time to find a route, counted from the last change of route. */
  networkTimeoutMs: 15_000,
} as const;

/** Android can drop a prompt without calling back. */
export const BIOMETRIC_PROMPT_TIMEOUT_MS = 45_000;
