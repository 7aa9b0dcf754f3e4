import type {CheckResult} from '../inspection/types';

export type SensorKind = 'accelerometer' | 'gyroscope' | 'magnetometer';

export type Axis = 'x' | 'y' | 'z';

/** Device axes: x points right, y to the top edge and z out of the screen. */
export type Vector = Record<Axis, number>;

/**
 * In g (z is +1 with the screen facing up), rad/s or µT. `timestampMs` is
 * comparable between sensors.
 */
export interface SensorSample extends Vector {
  timestampMs: number;
}

/** Carries no coordinates, so that none can be stored. */
export interface LocationFix {
  /** Zero or negative when the platform has no valid estimate. */
  accuracyMeters: number;
  /** Unix time at which the fix was acquired, not delivered. */
  timestampMs: number;
  isMocked: boolean;
}

/** `unspecified` is Android, which does not name its sensor. */
export type BiometryKind = 'faceId' | 'touchId' | 'unspecified';

/** `unavailable` is either a denied permission or a faulty sensor. */
export type BiometricObstacle =
  'notEnrolled' | 'noHardware' | 'lockedOut' | 'unavailable';

export type BiometricOutcome =
  'matched' | 'mismatched' | 'cancelled' | BiometricObstacle;

/** `locationOff`: the radio is on, but Android 11 and earlier scan only with Location on. */
export type BluetoothState =
  | 'unknown'
  | 'poweredOn'
  | 'poweredOff'
  | 'locationOff'
  | 'unauthorized'
  | 'unsupported';

/** Describes the default route only: cellular is invisible while on Wi-Fi. */
export interface NetworkState {
  connectionType: 'wifi' | 'cellular' | 'other' | 'none';
  /** Such as `5G`; null when unknown or when the route is not cellular. */
  cellularGeneration: string | null;
}

/** `silent` is a sensor that is listed but has stopped delivering samples. */
export interface SensorRecording {
  status: 'streaming' | 'silent' | 'missing';
  samples: SensorSample[];
}

/** A `warn` never asserts a fault: its `reason` names what prevented a decision. */
export interface Grade<Reason extends string> {
  result: CheckResult;
  reason: Reason;
  measurement: number | null;
}
