import {
  createRestThenRotation,
  holdStill,
  shake,
} from '../../../../dev/fakes/motion/movements';
import {gradeMotion} from '../gradeMotion';
import {buildVector} from '../signals';
import {
  CASE_COUNT,
  countOutcomes,
  drawVector,
  recordSensor,
} from './recordSensor';

function followPrompts(random) {
  const drawAngle = () => (55 + 35 * random()) * (random() < 0.5 ? -1 : 1);
  return createRestThenRotation({
    x: drawAngle(),
    y: drawAngle(),
    z: drawAngle(),
  });
}

function settleThenFollowPrompts(random) {
  const movement = followPrompts(random);
  return elapsedMs =>
    elapsedMs < 2000
      ? shake(elapsedMs * (1 - elapsedMs / 2000))
      : movement(elapsedMs - 2000);
}

/** Adds a sway of about 2°, which exceeds only the gyroscope's rest limit. */
function followPromptsUnsteadily(random) {
  const movement = followPrompts(random);
  return elapsedMs =>
    buildVector(axis => movement(elapsedMs)[axis] + shake(elapsedMs)[axis] / 6);
}

/** Counts the `<accelerometer result>/<gyroscope result>` pairs. */
function simulateMotion({createMovement = followPrompts, ...options}) {
  return countOutcomes(random => {
    const common = {
      movement: createMovement(random),
      random,
      durationMs: 8000,
      intervalMs: options.intervalMs,
    };
    const {accelerometer, gyroscope} = gradeMotion(
      {
        accelerometer: recordSensor({
          ...common,
          kind: 'accelerometer',
          fault: options.accelerometer,
          bias: drawVector(random, 0.04),
        }),
        gyroscope: recordSensor({
          ...common,
          kind: 'gyroscope',
          fault: options.gyroscope,
          bias: drawVector(random, 0.2),
        }),
      },
      true,
    );
    return `${accelerometer.result}/${gyroscope.result}`;
  });
}

describe('gradeMotion on simulated phones', () => {
  it.each([
    ['follows the prompts', {}],
    ['is still settling', {createMovement: settleThenFollowPrompts}],
    ['delivers only 25 Hz', {intervalMs: 40}],
  ])('passes a healthy phone that %s', (_name, options) => {
    expect(simulateMotion(options)).toEqual({'pass/pass': CASE_COUNT});
  });

  it.each([
    ['not moved', () => holdStill],
    ['never held still', () => shake],
    ['in an unsteady hand', followPromptsUnsteadily],
    ['barely moved', () => createRestThenRotation({x: 20, y: 20, z: 20})],
    ['only spun flat', () => createRestThenRotation({x: 0, y: 0, z: 120})],
    ['only tipped forward', () => createRestThenRotation({x: 80, y: 0, z: 0})],
  ])('warns on a healthy phone that is %s', (_name, createMovement) => {
    expect(simulateMotion({createMovement})).toEqual({'warn/warn': CASE_COUNT});
  });

  it('does not fail a gyroscope when the user leaves out the spin', () => {
    const createMovement = () => createRestThenRotation({x: 70, y: 70, z: 0});

    expect(simulateMotion({createMovement})).toEqual({'pass/warn': CASE_COUNT});
  });

  it.each(['stuck', 'stuckAxis', 'miscalibrated', 'noisy'])(
    'fails an accelerometer that is %s',
    accelerometer => {
      expect(simulateMotion({accelerometer})).toEqual({
        'fail/pass': CASE_COUNT,
      });
    },
  );

  it.each(['stuck', 'stuckAxis', 'noisy'])(
    'fails a gyroscope that is %s',
    gyroscope => {
      expect(simulateMotion({gyroscope})).toEqual({'pass/fail': CASE_COUNT});
    },
  );

  it('does not take rest from a stuck gyroscope as evidence of noise', () => {
    expect(
      simulateMotion({createMovement: () => shake, gyroscope: 'stuck'}),
    ).toEqual({'warn/warn': CASE_COUNT});
  });

  it('passes neither sensor when both are stuck', () => {
    expect(
      simulateMotion({accelerometer: 'stuck', gyroscope: 'stuck'}),
    ).toEqual({'warn/warn': CASE_COUNT});
  });
});
