import {gradeLocationFix, NO_FIX_GRADE} from '../gradeLocation';

const STARTED_AT_MS = 1_799_000_000_000;
const FRESH_FIX = {
  accuracyMeters: 5,
  timestampMs: STARTED_AT_MS,
  isMocked: false,
};

function gradeFixes(...fixes) {
  return fixes.reduce(
    (grade, fix) =>
      gradeLocationFix(grade, {...FRESH_FIX, ...fix}, STARTED_AT_MS),
    NO_FIX_GRADE,
  );
}

describe('gradeLocationFix', () => {
  it.each([
    [{accuracyMeters: 100}, 'pass', 'accurate'],
    [{accuracyMeters: 100.1}, 'warn', 'inaccurate'],
    [{accuracyMeters: 0}, 'warn', 'noFix'],
    [{accuracyMeters: -1}, 'warn', 'noFix'],
    [{timestampMs: STARTED_AT_MS}, 'pass', 'accurate'],
    [{timestampMs: STARTED_AT_MS - 1}, 'warn', 'cached'],
    [{isMocked: true}, 'warn', 'mocked'],
  ])('grades %j as %s (%s)', (fix, result, reason) => {
    expect(gradeFixes(fix)).toMatchObject({result, reason});
  });

  it('keeps the best accuracy', () => {
    expect(
      gradeFixes({accuracyMeters: 300}, {accuracyMeters: 900}).measurement,
    ).toBe(300);
  });

  it('takes no accuracy from a cached fix', () => {
    expect(
      gradeFixes({timestampMs: 0}, {accuracyMeters: 900}, {timestampMs: 0}),
    ).toEqual({
      result: 'warn',
      reason: 'inaccurate',
      measurement: 900,
    });
  });
});
