import {
  compareImeis,
  createBatteryAnswer,
  createImeiAnswer,
  createPartsAnswer,
} from '..';

const IMEI = '490154203237518';
const SIMILAR_IMEI = '490154203237526';
const OTHER_IMEI = '352099001761481';
const TYPED = {source: 'user', sourceImagePath: null};

describe('compareImeis', () => {
  it('reports the differing digits of the closest pair', () => {
    expect(
      compareImeis({
        labelImeis: [IMEI],
        settingsImeis: [OTHER_IMEI, SIMILAR_IMEI],
      }),
    ).toEqual({
      labelImei: IMEI,
      settingsImei: SIMILAR_IMEI,
      differingIndexes: [13, 14],
    });
  });
});

describe('createImeiAnswer', () => {
  function createAnswer(labelImeis, settingsImeis) {
    return createImeiAnswer({labelImeis, settingsImeis}, 'user');
  }

  it('passes on a match with the second Settings IMEI', () => {
    expect(createAnswer([IMEI], [OTHER_IMEI, IMEI])).toMatchObject({
      result: 'pass',
      value: IMEI,
    });
  });

  it('passes on a match with the second IMEI of a box', () => {
    expect(createAnswer([OTHER_IMEI, IMEI], [IMEI]).result).toBe('pass');
  });

  it('fails when no IMEI is shared', () => {
    expect(createAnswer([IMEI], [SIMILAR_IMEI]).result).toBe('fail');
  });

  it('is skipped and keeps the Settings IMEI without a label IMEI', () => {
    expect(createAnswer([], [IMEI])).toMatchObject({
      result: 'skipped',
      value: IMEI,
    });
  });

  it('is skipped without a Settings IMEI', () => {
    expect(createAnswer([IMEI], []).result).toBe('skipped');
  });
});

describe('createPartsAnswer', () => {
  it('passes when no repairs are listed', () => {
    expect(createPartsAnswer([], TYPED).result).toBe('pass');
  });

  it.each([
    ['genuine', 'pass'],
    ['used', 'pass'],
    ['unknown', 'warn'],
    ['unverified', 'warn'],
  ])('grades a part with status %s as %s', (status, result) => {
    const parts = [{name: 'Display', status}];
    expect(createPartsAnswer(parts, TYPED).result).toBe(result);
  });
});

describe('createBatteryAnswer', () => {
  it.each([
    [80, [], 'pass'],
    [79, [], 'warn'],
    [100, ['unknownPart'], 'warn'],
    [91, ['service'], 'warn'],
    [null, ['unknownPart'], 'warn'],
    [null, [], 'skipped'],
  ])(
    'grades capacity %s with notices %j as %s',
    (capacity, notices, result) => {
      const reading = {capacityPercent: capacity, cycleCount: 300, notices};
      expect(createBatteryAnswer(reading, TYPED).result).toBe(result);
    },
  );

  it('stores the capacity as a percentage', () => {
    const reading = {capacityPercent: 76, cycleCount: null, notices: []};
    expect(createBatteryAnswer(reading, TYPED).value).toBe('76%');
  });
});
