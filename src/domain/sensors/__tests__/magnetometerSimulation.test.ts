import {
  createFlatTurn,
  holdStill,
} from '../../../../dev/fakes/motion/movements';
import {
  MAGNETOMETER,
  SENSOR_GRADING_INTERVAL_MS,
} from '../../../config/sensors';
import {gradeMagnetometer} from '../gradeMagnetometer';
import {
  CASE_COUNT,
  countOutcomes,
  drawVector,
  recordSensor,
} from './recordSensor';

function truncateRecording(recording, elapsedMs) {
  return {...recording, samples: recording.samples.slice(0, elapsedMs / 20)};
}

/** Grades the growing recording as the step does, since each grading can pass. */
function gradeUntilFinal(magnetometer, gyroscope) {
  for (let elapsedMs = 0; ; elapsedMs += SENSOR_GRADING_INTERVAL_MS) {
    const grade = gradeMagnetometer(
      truncateRecording(magnetometer, elapsedMs),
      gyroscope && truncateRecording(gyroscope, elapsedMs),
      true,
    );
    if (grade.isFinal || elapsedMs >= MAGNETOMETER.timeoutMs) {
      return grade;
    }
  }
}

function simulateTurn({
  movement = createFlatTurn(180),
  hardIronMicrotesla = 400,
  hasGyroscope = true,
  ...magnetometerOptions
}) {
  return countOutcomes(random => {
    const common = {movement, random, durationMs: MAGNETOMETER.timeoutMs};
    const magnetometer = recordSensor({
      ...common,
      kind: 'magnetometer',
      bias: drawVector(random, hardIronMicrotesla),
      initialHeadingDeg: 360 * random(),
      ...magnetometerOptions,
    });
    const gyroscope = recordSensor({
      ...common,
      kind: 'gyroscope',
      bias: drawVector(random, 0.1),
    });
    return gradeUntilFinal(magnetometer, hasGyroscope ? gyroscope : null)
      .result;
  });
}

describe('gradeMagnetometer on simulated phones', () => {
  it.each([
    ['calibrated', {hardIronMicrotesla: 0}],
    ['with hard-iron bias', {}],
    ['turned clockwise', {movement: createFlatTurn(-180)}],
    ['turned by 90°', {movement: createFlatTurn(90)}],
    ['turned across 359° to 1°', {initialHeadingDeg: 330}],
    ['in an unsteady hand', {movement: createFlatTurn(180, 6)}],
    ['without a gyroscope', {hasGyroscope: false}],
  ])('passes a healthy sensor %s', (_name, options) => {
    expect(simulateTurn(options)).toEqual({pass: CASE_COUNT});
  });

  it.each([
    ['not moved', {movement: holdStill}],
    [
      'stationary at the 359° to 1° wrap',
      {movement: holdStill, initialHeadingDeg: 0, hardIronMicrotesla: 0},
    ],
    ['turned by 40°', {movement: createFlatTurn(40)}],
    [
      'not moved, without a gyroscope',
      {movement: holdStill, hasGyroscope: false},
    ],
  ])('warns on a healthy sensor that is %s', (_name, options) => {
    expect(simulateTurn(options)).toEqual({warn: CASE_COUNT});
  });

  it('never fails a healthy sensor that is waved about', () => {
    expect(
      simulateTurn({movement: createFlatTurn(180, 30)}).fail,
    ).toBeUndefined();
  });

  it.each(['stuck', 'stuckAxis'])('fails a sensor that is %s', fault => {
    expect(simulateTurn({fault})).toEqual({fail: CASE_COUNT});
  });

  it('fails a stuck sensor in an unsteady hand', () => {
    expect(
      simulateTurn({fault: 'stuck', movement: createFlatTurn(180, 12)}),
    ).toEqual({fail: CASE_COUNT});
  });

  it('warns on a drifting field, which nearby steel also produces', () => {
    expect(simulateTurn({fault: 'drifting'})).toEqual({warn: CASE_COUNT});
  });

  it.each(['stuck', 'stuckAxis', 'drifting'])(
    'warns on a sensor that is %s when no gyroscope confirms the turn',
    fault => {
      expect(simulateTurn({fault, hasGyroscope: false})).toEqual({
        warn: CASE_COUNT,
      });
    },
  );
});
