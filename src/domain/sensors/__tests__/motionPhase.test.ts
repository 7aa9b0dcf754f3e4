import {advanceMotionPhase, INITIAL_MOTION_PHASE} from '../motionPhase';

const ROTATION_PHASE = {name: 'rotation', deadlineMs: 16_000};

function getNextPhaseName(phase, accelerometer, gyroscope, elapsedMs) {
  const grades = {
    accelerometer: {reason: accelerometer},
    gyroscope: {reason: gyroscope},
  };
  return advanceMotionPhase(phase, grades, elapsedMs).name;
}

describe('advanceMotionPhase', () => {
  it.each([
    ['notMoved', 'notMoved', 1200, 'rotation'],
    ['notMoved', 'missing', 1200, 'rotation'],
    ['notMoved', 'notStill', 7999, 'rest'],
    ['notMoved', 'notStill', 8000, 'rotation'],
    ['notStill', 'notStill', 7999, 'rest'],
    ['notStill', 'notStill', 8000, 'finished'],
    ['silent', 'silent', 3000, 'finished'],
  ])(
    'goes from rest with %s and %s at %d ms to %s',
    (accelerometer, gyroscope, elapsedMs, expected) => {
      expect(
        getNextPhaseName(
          INITIAL_MOTION_PHASE,
          accelerometer,
          gyroscope,
          elapsedMs,
        ),
      ).toBe(expected);
    },
  );

  it.each([
    ['responsive', 'responsive', 4000, 'finished'],
    ['miscalibrated', 'responsive', 4000, 'finished'],
    ['responsive', 'stuck', 15_999, 'rotation'],
    ['responsive', 'stuck', 16_000, 'finished'],
  ])(
    'goes from rotation with %s and %s at %d ms to %s',
    (accelerometer, gyroscope, elapsedMs, expected) => {
      expect(
        getNextPhaseName(ROTATION_PHASE, accelerometer, gyroscope, elapsedMs),
      ).toBe(expected);
    },
  );
});
