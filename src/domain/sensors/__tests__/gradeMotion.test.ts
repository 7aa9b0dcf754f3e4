import {gradeAccelerometer, gradeGyroscope, gradeMotion} from '../gradeMotion';

const ZERO = {x: 0, y: 0, z: 0};

function buildAccelerometer({magnitudeG = 1, ...spans} = {}) {
  return {
    restMean: {x: 0, y: 0, z: magnitudeG},
    spans: {x: 0.8, y: 0.8, z: 0.5, ...spans},
  };
}

function buildGyroscope(spans = {}) {
  return {restMean: ZERO, spans: {x: 60, y: 60, z: 60, ...spans}};
}

describe('gradeAccelerometer', () => {
  it.each([
    [0.89, 'fail'],
    [0.9, 'pass'],
    [1.1, 'pass'],
    [1.11, 'fail'],
  ])('grades %d g at rest as %s', (magnitudeG, result) => {
    expect(
      gradeAccelerometer(buildAccelerometer({magnitudeG}), buildGyroscope()),
    ).toMatchObject({result, measurement: magnitudeG});
  });

  it.each([
    [0.25, 'pass'],
    [0.24, 'warn'],
    [0.02, 'warn'],
    [0.019, 'fail'],
  ])('grades an axis span of %d g in a confirmed tilt as %s', (z, expected) => {
    expect(
      gradeAccelerometer(buildAccelerometer({z}), buildGyroscope()).result,
    ).toBe(expected);
  });

  it.each([
    [45, 'fail'],
    [44, 'warn'],
  ])('grades a flat axis after a tilt of %d° as %s', (y, expected) => {
    expect(
      gradeAccelerometer(buildAccelerometer({x: 0}), buildGyroscope({y}))
        .result,
    ).toBe(expected);
  });
});

describe('gradeGyroscope', () => {
  it.each([
    [30, 'pass'],
    [29.9, 'warn'],
    [3, 'warn'],
    [2.9, 'fail'],
  ])('grades an axis span of %d° in a confirmed tilt as %s', (z, expected) => {
    expect(
      gradeGyroscope(buildGyroscope({z}), buildAccelerometer()).result,
    ).toBe(expected);
  });

  it.each([
    [0.7, 'fail'],
    [0.69, 'warn'],
  ])('grades three short axes after a tilt of %d g as %s', (y, expected) => {
    const gyroscope = buildGyroscope({x: 10, y: 10, z: 10});

    expect(gradeGyroscope(gyroscope, buildAccelerometer({y})).result).toBe(
      expected,
    );
  });
});

describe('gradeMotion', () => {
  function gradeStatuses(accelerometer, gyroscope, isGyroscopeRequired) {
    return gradeMotion(
      {
        accelerometer: {status: accelerometer, samples: []},
        gyroscope: {status: gyroscope, samples: []},
      },
      isGyroscopeRequired,
    );
  }

  it.each([
    [false, 'unsupported'],
    [true, 'warn'],
  ])(
    'grades a missing gyroscope (required: %s) as %s',
    (isRequired, expected) => {
      expect(
        gradeStatuses('streaming', 'missing', isRequired).gyroscope.result,
      ).toBe(expected);
    },
  );

  it('warns on a missing accelerometer, which every phone has', () => {
    expect(
      gradeStatuses('missing', 'missing', false).accelerometer.result,
    ).toBe('warn');
  });

  it('does not fail a silent sensor', () => {
    expect(gradeStatuses('silent', 'streaming', true).accelerometer).toEqual({
      result: 'warn',
      reason: 'silent',
      measurement: null,
    });
  });
});
