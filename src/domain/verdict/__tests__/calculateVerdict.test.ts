import {buildInspection} from '../../../../test/builders/buildInspection';
import {calculateVerdict} from '..';

function calculateOutcome(options) {
  const record = buildInspection(options);
  return calculateVerdict({...record, mode: record.inspection.mode});
}

function getVerdict(checks, mode = 'buying') {
  return calculateOutcome({checks, mode}).verdict;
}

function buildResults(keys, result) {
  return Object.fromEntries(keys.map(key => [key, result]));
}

const NON_CRITICAL_TESTS = [
  'frontCamera',
  'wideCamera',
  'ultrawideCamera',
  'telephotoCamera',
  'flashlight',
  'motionSensors',
  'magnetometer',
  'gps',
  'buttons',
  'haptics',
  'audio',
  'connectivity',
];

describe('red verdict', () => {
  describe.each(['buying', 'own'])('in %s mode', mode => {
    it.each([
      'imei',
      'activationLock',
      'findMy',
      'deadPixels',
      'multitouch',
      'biometrics',
    ])('results from a failed %s', key => {
      expect(getVerdict({[key]: 'fail'}, mode)).toBe('red');
    });
  });

  it('results from a carrier lock in buying mode', () => {
    expect(getVerdict({carrierLock: 'fail'})).toBe('red');
  });

  it('does not result from a carrier lock in own mode', () => {
    expect(getVerdict({carrierLock: 'fail'}, 'own')).toBe('green');
  });

  it('does not result from a warning on a critical check', () => {
    expect(getVerdict({biometrics: 'warn'})).toBe('green');
  });

  it('needs no other answer', () => {
    const options = {
      defaultResult: 'pending',
      checks: {activationLock: 'fail'},
    };
    expect(calculateOutcome(options).verdict).toBe('red');
  });

  it('has no discount', () => {
    const checks = {findMy: 'fail', battery: {value: '70%'}};
    expect(calculateOutcome({checks}).suggestedDiscountPct).toBe(0);
  });
});

describe('minor findings', () => {
  it.each(NON_CRITICAL_TESTS)('stay green with only %s failed', key => {
    expect(calculateOutcome({checks: {[key]: 'fail'}})).toEqual({
      verdict: 'green',
      suggestedDiscountPct: 0,
    });
  });

  it('give yellow for one failure and one warning', () => {
    expect(calculateOutcome({checks: {haptics: 'fail', gps: 'warn'}})).toEqual({
      verdict: 'yellow',
      suggestedDiscountPct: 10,
    });
  });

  it('include Unsure on a lock', () => {
    expect(getVerdict({findMy: 'warn', gps: 'warn'})).toBe('yellow');
  });

  it('include a carrier lock in own mode', () => {
    expect(getVerdict({carrierLock: 'fail', gps: 'warn'}, 'own')).toBe(
      'yellow',
    );
  });

  it('exclude unsupported and skipped tests', () => {
    const checks = {
      gps: 'warn',
      telephotoCamera: 'unsupported',
      haptics: 'skipped',
    };
    expect(getVerdict(checks)).toBe('green');
  });
});

describe('a step with components', () => {
  function buildAudio(result, microphone, speaker, fields = {}) {
    const components = [
      {key: 'microphone', result: microphone},
      {key: 'speaker', result: speaker},
    ];
    return {audio: {result, components, ...fields}};
  }

  it('counts each failed component', () => {
    expect(
      calculateOutcome({checks: buildAudio('fail', 'fail', 'fail')}),
    ).toEqual({
      verdict: 'yellow',
      suggestedDiscountPct: 10,
    });
  });

  it('counts one failed and one warned component once', () => {
    expect(getVerdict(buildAudio('fail', 'warn', 'fail'))).toBe('green');
  });

  it('counts two warned components once', () => {
    expect(getVerdict(buildAudio('warn', 'warn', 'warn'))).toBe('green');
  });

  it('follows the user when the measurement was overruled', () => {
    const checks = buildAudio('pass', 'fail', 'fail', {measuredResult: 'fail'});
    expect(getVerdict(checks)).toBe('green');
  });
});

describe('discount', () => {
  it.each([
    [5, 25],
    [6, 30],
    [7, 30],
  ])('for %i findings is %i%%', (findingCount, expectedPct) => {
    const checks = buildResults(
      NON_CRITICAL_TESTS.slice(0, findingCount),
      'fail',
    );
    expect(calculateOutcome({checks}).suggestedDiscountPct).toBe(expectedPct);
  });

  it('includes a single minor finding once the verdict is yellow', () => {
    const checks = {battery: {value: '76%'}, gps: 'warn'};
    expect(calculateOutcome({checks}).suggestedDiscountPct).toBe(10);
  });
});

describe('evidence for green', () => {
  it('is complete when everything passes', () => {
    expect(getVerdict({})).toBe('green');
  });

  it.each(['buying', 'own'])(
    'is missing when everything is skipped in %s mode',
    mode => {
      expect(calculateOutcome({mode, defaultResult: 'skipped'})).toEqual({
        verdict: null,
        suggestedDiscountPct: 0,
      });
    },
  );

  it('is missing when there are no rows', () => {
    const input = {mode: 'own', identityChecks: [], testResults: []};
    expect(calculateVerdict(input).verdict).toBeNull();
  });

  it.each([
    [5, 'skipped', 'green'],
    [6, 'skipped', null],
    [6, 'pending', null],
    [6, 'unsupported', 'green'],
  ])('with %i tests %s gives %s', (testCount, result, expected) => {
    const checks = buildResults(NON_CRITICAL_TESTS.slice(0, testCount), result);
    expect(getVerdict(checks)).toBe(expected);
  });

  it.each([
    ['deadPixels', 'skipped'],
    ['multitouch', 'pending'],
    ['activationLock', 'warn'],
    ['activationLock', 'skipped'],
    ['findMy', 'warn'],
    ['findMy', 'skipped'],
    ['carrierLock', 'skipped'],
  ])('is missing when %s is %s', (key, result) => {
    expect(getVerdict({[key]: result})).toBeNull();
  });

  it.each([
    ['carrierLock', 'warn'],
    ['imei', 'skipped'],
    ['parts', 'skipped'],
    ['battery', 'skipped'],
    ['biometrics', 'skipped'],
  ])('is sufficient when %s is %s', (key, result) => {
    expect(getVerdict({[key]: result})).toBe('green');
  });

  it('needs no lock in own mode', () => {
    const checks = buildResults(
      ['activationLock', 'findMy', 'carrierLock'],
      'skipped',
    );
    expect(getVerdict(checks, 'own')).toBe('green');
  });

  it('is not needed for yellow', () => {
    const checks = {battery: {result: 'warn', value: '76%'}};
    expect(calculateOutcome({defaultResult: 'skipped', checks}).verdict).toBe(
      'yellow',
    );
  });
});
