import {extractMotionFeatures} from '../motionFeatures';

function recordSquareWave(deviation) {
  const samples = Array.from({length: 100}, (_, index) => ({
    x: index % 2 ? deviation : -deviation,
    y: 0,
    z: 1,
    timestampMs: index * 20,
  }));
  return {status: 'streaming', samples};
}

/** Lists the sensors that count as at rest at these standard deviations. */
function listSensorsAtRest(deviationG, deviationRadPerS) {
  const features = extractMotionFeatures({
    accelerometer: recordSquareWave(deviationG),
    gyroscope: recordSquareWave(deviationRadPerS),
  });
  return Object.keys(features).filter(key => features[key].restMean);
}

describe('extractMotionFeatures', () => {
  it.each([
    [0.049, ['accelerometer', 'gyroscope']],
    [0.051, ['gyroscope']],
  ])('at %d g finds rest for %j', (deviationG, expected) => {
    expect(listSensorsAtRest(deviationG, 0)).toEqual(expected);
  });

  it.each([
    [0.099, ['accelerometer', 'gyroscope']],
    [0.101, ['accelerometer']],
  ])('at %d rad/s finds rest for %j', (deviationRadPerS, expected) => {
    expect(listSensorsAtRest(0, deviationRadPerS)).toEqual(expected);
  });

  it.each([
    [0.009, ['accelerometer']],
    [0.011, []],
  ])(
    'at %d g beside a varying gyroscope finds rest for %j',
    (deviationG, expected) => {
      expect(listSensorsAtRest(deviationG, 0.2)).toEqual(expected);
    },
  );

  it.each([
    [0.014, ['gyroscope']],
    [0.016, []],
  ])(
    'at %d rad/s beside a varying accelerometer finds rest for %j',
    (deviationRadPerS, expected) => {
      expect(listSensorsAtRest(0.1, deviationRadPerS)).toEqual(expected);
    },
  );

  it('finds rest in a hand when the phone has no gyroscope', () => {
    const {accelerometer} = extractMotionFeatures({
      accelerometer: recordSquareWave(0.03),
      gyroscope: {status: 'missing', samples: []},
    });

    expect(accelerometer.restMean).not.toBeNull();
  });
});
