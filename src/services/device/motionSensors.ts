import type {SensorKind, SensorSample} from '../../domain/sensors/types';

export interface SensorObserver {
  onSample(sample: SensorSample): void;
  /** The platform lists no such sensor. No sample follows. */
  onUnavailable(): void;
}

export interface MotionSensors {
  /**
   * Starts the sensor and returns the function that stops it. A faulty sensor
   * may call neither callback. The iOS magnetometer includes hard-iron bias.
   */
  subscribe(kind: SensorKind, observer: SensorObserver): () => void;
}
