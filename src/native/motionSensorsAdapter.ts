import {Platform} from 'react-native';
import {
  accelerometer,
  gyroscope,
  magnetometer,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import type {SensorData} from 'react-native-sensors';
import {SENSOR_SAMPLE_INTERVAL_MS} from '../config/sensors';
import type {SensorKind, SensorSample} from '../domain/sensors/types';
import type {MotionSensors} from '../services/device/motionSensors';

const STANDARD_GRAVITY_METERS_PER_S2 = 9.80665;

/** An upper bound for the library's asynchronous availability check. */
const STARTUP_GRACE_MS = 1000;

/** iOS reports acceleration in g, with the opposite sign to Android's m/s². */
function getScale(kind: SensorKind): number {
  if (kind !== 'accelerometer') {
    return 1;
  }
  return Platform.OS === 'ios' ? -1 : 1 / STANDARD_GRAVITY_METERS_PER_S2;
}

function convertSample(kind: SensorKind, data: SensorData): SensorSample {
  const scale = getScale(kind);
  return {
    x: data.x * scale,
    y: data.y * scale,
    z: data.z * scale,
    timestampMs: data.timestamp,
  };
}

export function createMotionSensorsAdapter(): MotionSensors {
  return {
    subscribe(kind, {onSample, onUnavailable}) {
      let hasStarted = false;
      let isStopped = false;
      setUpdateIntervalForType(kind, SENSOR_SAMPLE_INTERVAL_MS);
      const stream = {accelerometer, gyroscope, magnetometer}[kind];
      const subscription = stream.subscribe({
        next(data) {
          hasStarted = true;
          if (!isStopped) {
            onSample(convertSample(kind, data));
          }
        },
        error() {
          if (!isStopped) {
            onUnavailable();
          }
        },
      });
      return () => {
        isStopped = true;
        if (hasStarted) {
          subscription.unsubscribe();
        } else {
          // The library ignores an unsubscription during its availability
          // check, then starts the sensor with nothing left to stop it.
          setTimeout(() => subscription.unsubscribe(), STARTUP_GRACE_MS);
        }
      };
    },
  };
}
