import {findRestWindow, integrateRates, ZERO_VECTOR} from '../signals';

function buildSamples(sampleCount, getX, intervalMs = 20) {
  return Array.from({length: sampleCount}, (_, index) => ({
    x: getX(index),
    y: 0,
    z: 1,
    timestampMs: index * intervalMs,
  }));
}

describe('findRestWindow', () => {
  it('chooses the quietest window', () => {
    const samples = buildSamples(200, index => (index < 100 ? index % 2 : 0.3));

    expect(findRestWindow(samples, 1).mean.x).toBeCloseTo(0.3);
  });

  it.each([
    [50, false],
    [51, true],
  ])('with %d samples at 50 Hz finds a window: %s', (sampleCount, expected) => {
    expect(
      findRestWindow(
        buildSamples(sampleCount, () => 0),
        1,
      ) !== null,
    ).toBe(expected);
  });

  it('takes no window from a single sample after a gap', () => {
    expect(
      findRestWindow(
        buildSamples(5, index => index, 2000),
        1,
      ),
    ).toBeNull();
  });
});

describe('integrateRates', () => {
  it('gives 180° for π rad/s over 1 s, after subtracting the bias', () => {
    const rates = buildSamples(51, () => Math.PI + 0.2);

    expect(integrateRates(rates, {x: 0.2, y: 0, z: 0})[50].x).toBeCloseTo(180);
  });

  it('integrates a stream that arrives at under 10 Hz', () => {
    const rates = buildSamples(9, () => Math.PI, 125);

    expect(integrateRates(rates, ZERO_VECTOR)[8].x).toBeCloseTo(180);
  });

  it.each([60_000, -60_000])('ignores a clock step of %d ms', intervalMs => {
    const rates = buildSamples(2, () => 1, intervalMs);

    expect(integrateRates(rates, ZERO_VECTOR)[1].x).toBe(0);
  });
});
