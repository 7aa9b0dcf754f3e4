import {gradeTurn} from '../gradeMagnetometer';
import {fitCircle, unwrapHeadingsDeg} from '../heading';

function gradeFeatures({
  headingSpanDeg = 90,
  radius = 20,
  radialDeviation = 0,
  fieldSpan = 20,
  yawDeg = 90,
  tiltDeg = 0,
  disagreementDeg = 0,
  tangentialRatio = 1,
  hasGyroscope = true,
}) {
  const spansDeg = {x: tiltDeg, y: 0, z: yawDeg};
  return gradeTurn({
    fieldSpans: {x: 20, y: fieldSpan, z: 0},
    circle: {radius, radialDeviation},
    headingSpanDeg,
    tangentialRatio,
    reference: hasGyroscope ? {spansDeg, disagreementDeg} : null,
  });
}

function buildArc(headingsDeg) {
  return headingsDeg.map(headingDeg => ({
    x: 300 + 20 * Math.sin((headingDeg * Math.PI) / 180),
    y: -150 + 20 * Math.cos((headingDeg * Math.PI) / 180),
  }));
}

describe('gradeTurn', () => {
  it.each([
    [{headingSpanDeg: 45.1}, {headingSpanDeg: 45}],
    [{yawDeg: 45.1}, {yawDeg: 45}],
    [{radius: 8}, {radius: 7.9}],
    [{radius: 70}, {radius: 70.1}],
    [{radialDeviation: 4}, {radialDeviation: 4.1}],
    [{fieldSpan: 2}, {fieldSpan: 1.9}],
    [{disagreementDeg: 20}, {disagreementDeg: 20.1}],
    [
      {hasGyroscope: false, tangentialRatio: 0.85},
      {hasGyroscope: false, tangentialRatio: 0.84},
    ],
  ])('passes %j and warns on %j', (passing, inconclusive) => {
    expect(gradeFeatures(passing).result).toBe('pass');
    expect(gradeFeatures(inconclusive).result).toBe('warn');
  });

  it.each([
    [{yawDeg: 150, fieldSpan: 0}, 'fail', 'stuck'],
    [{yawDeg: 149, fieldSpan: 0}, 'warn', 'notTurned'],
    [{yawDeg: 180, fieldSpan: 3.9}, 'fail', 'stuck'],
    [{yawDeg: 180, fieldSpan: 4}, 'warn', 'interference'],
    [{yawDeg: 180, fieldSpan: 0, tiltDeg: 60}, 'fail', 'stuck'],
    [{yawDeg: 180, tiltDeg: 45}, 'warn', 'interference'],
    [{yawDeg: 180, tiltDeg: 46}, 'warn', 'notLevel'],
    [{yawDeg: 0, fieldSpan: 140}, 'warn', 'notTurned'],
    [{yawDeg: 0, fieldSpan: 141}, 'warn', 'interference'],
  ])(
    'grades a fixed heading with %j as %s (%s)',
    (features, result, reason) => {
      expect(gradeFeatures({...features, headingSpanDeg: 0})).toMatchObject({
        result,
        reason,
      });
    },
  );
});

describe('fitCircle', () => {
  it('recovers the hard-iron bias from a quarter turn', () => {
    expect(fitCircle(buildArc([0, 30, 60, 90]))).toMatchObject({
      centerX: expect.closeTo(300),
      centerY: expect.closeTo(-150),
      radius: expect.closeTo(20),
    });
  });

  it('finds no circle for collinear points', () => {
    expect(fitCircle([0, 1, 2, 3].map(x => ({x, y: 5})))).toBeNull();
  });
});

describe('unwrapHeadingsDeg', () => {
  it.each([
    [359, 1],
    [179, 181],
  ])('counts %d° to %d° as 2°', (fromDeg, toDeg) => {
    const [first, second] = unwrapHeadingsDeg(buildArc([fromDeg, toDeg]), {
      centerX: 300,
      centerY: -150,
    });

    expect(second - first).toBeCloseTo(2);
  });
});
