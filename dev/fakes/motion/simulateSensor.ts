import type {SensorKind, Vector} from '../../../src/domain/sensors/types';
import type {Movement} from './movements';

export type SensorFault =
  'healthy' | 'stuck' | 'stuckAxis' | 'miscalibrated' | 'noisy' | 'drifting';

export interface SensorSimulation {
  kind: SensorKind;
  movement: Movement;
  /** Returns uniform values in [0, 1). */
  random: () => number;
  fault?: SensorFault;
  bias?: Vector;
  /** The angle between the top edge and magnetic north at the start. */
  initialHeadingDeg?: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const GRAVITY_G: Vector = {x: 0, y: 0, z: 1};
const EARTH_FIELD_MICROTESLA: Vector = {x: 0, y: 21, z: -43};
const NOISE_DEVIATIONS = {
  accelerometer: 0.006,
  gyroscope: 0.008,
  magnetometer: 0.5,
};
const NOISY_FAULT_FACTOR = 40;

function rotatePair(a: number, b: number, angleDeg: number) {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return [a * cosine + b * sine, b * cosine - a * sine];
}

function convertToDeviceAxes(world: Vector, anglesDeg: Vector): Vector {
  const [yawedX, yawedY] = rotatePair(world.x, world.y, anglesDeg.z);
  const [pitchedZ, x] = rotatePair(world.z, yawedX, anglesDeg.y);
  const [y, z] = rotatePair(yawedY, pitchedZ, anglesDeg.x);
  return {x, y, z};
}

function getAngularVelocity(movement: Movement, elapsedMs: number): Vector {
  const angles = movement(elapsedMs);
  const next = movement(elapsedMs + 1);
  const scale = 1000 * RADIANS_PER_DEGREE;
  const yaw = convertToDeviceAxes({x: 0, y: 0, z: next.z - angles.z}, angles);
  const [y, z] = rotatePair(next.y - angles.y, 0, angles.x);
  return {
    x: scale * (yaw.x + next.x - angles.x),
    y: scale * (yaw.y + y),
    z: scale * (yaw.z + z),
  };
}

function getTrueValue(simulation: SensorSimulation, elapsedMs: number): Vector {
  const {kind, movement, initialHeadingDeg = 0} = simulation;
  if (kind === 'gyroscope') {
    return getAngularVelocity(movement, elapsedMs);
  }
  const angles = movement(elapsedMs);
  return convertToDeviceAxes(
    kind === 'accelerometer' ? GRAVITY_G : EARTH_FIELD_MICROTESLA,
    {...angles, z: angles.z + initialHeadingDeg},
  );
}

/** Returns a function that reads the sensor, with its bias, noise and fault. */
export function simulateSensor(
  simulation: SensorSimulation,
): (elapsedMs: number) => Vector {
  const {kind, random, fault, bias = {x: 0, y: 0, z: 0}} = simulation;
  const initial = getTrueValue(simulation, 0);
  const drift = {...initial};
  const noiseDeviation =
    NOISE_DEVIATIONS[kind] * (fault === 'noisy' ? NOISY_FAULT_FACTOR : 1);
  // The sum of three uniform values approximates a normal distribution.
  const getNoise = () =>
    2 * noiseDeviation * (random() + random() + random() - 1.5);

  function applyFault(value: Vector): Vector {
    switch (fault) {
      case 'stuck':
        return initial;
      case 'stuckAxis':
        return {...value, y: initial.y};
      case 'miscalibrated':
        return {...value, z: value.z * 1.3};
      case 'drifting':
        drift.x += getNoise();
        drift.y += getNoise();
        return drift;
      default:
        return value;
    }
  }

  return elapsedMs => {
    const value = applyFault(getTrueValue(simulation, elapsedMs));
    return {
      x: value.x + bias.x + getNoise(),
      y: value.y + bias.y + getNoise(),
      z: value.z + bias.z + getNoise(),
    };
  };
}
