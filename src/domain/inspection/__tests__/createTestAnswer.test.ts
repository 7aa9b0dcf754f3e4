import {createTestAnswer} from '../createTestAnswer';

const step = {key: 'gps', attempts: 1};
const proposal = {
  result: 'pass',
  detail: 'A fix of 8 m.',
  measurement: 8,
  unit: 'm',
};
const inconclusive = {result: 'warn', detail: 'No fix.', isInconclusive: true};

describe('createTestAnswer', () => {
  it("records an answer without a proposal as the user's", () => {
    expect(createTestAnswer({...step, chosenResult: 'pass'})).toMatchObject({
      result: 'pass',
      source: 'user',
      measurement: null,
    });
  });

  it('records an accepted proposal as measured', () => {
    expect(createTestAnswer({...step, chosenResult: 'pass', proposal})).toEqual(
      {...step, ...proposal, source: 'measured'},
    );
  });

  it('keeps the measured result and reading when the user overrules them', () => {
    expect(
      createTestAnswer({...step, chosenResult: 'fail', proposal}),
    ).toMatchObject({
      result: 'fail',
      source: 'user',
      measuredResult: 'pass',
      measurement: 8,
    });
  });

  it('marks an accepted inconclusive warning', () => {
    expect(
      createTestAnswer({...step, chosenResult: 'warn', proposal: inconclusive})
        .isInconclusive,
    ).toBe(true);
  });

  it("does not mark the user's own Fail as inconclusive", () => {
    expect(
      createTestAnswer({...step, chosenResult: 'fail', proposal: inconclusive})
        .isInconclusive,
    ).toBeUndefined();
  });

  it.each([
    ['fail', 'fail'],
    ['pass', 'skipped'],
    ['warn', 'skipped'],
  ])(
    'records a step that is skipped after a %s component as %s',
    (componentResult, expectedResult) => {
      const partialComponents = [
        {
          key: 'microphone',
          result: componentResult,
          measurement: 2,
          unit: 'dB',
        },
      ];
      expect(
        createTestAnswer({
          key: 'audio',
          attempts: 1,
          chosenResult: 'skipped',
          partialComponents,
        }).result,
      ).toBe(expectedResult);
    },
  );
});
